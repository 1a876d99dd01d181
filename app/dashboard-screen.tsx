import Egg from "lucide-react-native/icons/egg";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { DashboardFigures } from "@/components/dashboard/dashboard-figures";
import { NextReminders } from "@/components/dashboard/next-reminders";
import { StartingFlockCard } from "@/components/dashboard/starting-flock-card";
import { MoneyTiles } from "@/components/finance/money-tiles";
import { EggChart } from "@/components/reports/egg-chart";
import { Button } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { Screen, ScrollingPage } from "@/components/ui/screen";
import { useToday } from "@/hooks/clock";
import { useActiveBirds, useBestDay, useLaying, useMonthTotals, useReminders } from "@/hooks/queries";
import { useRoutes } from "@/hooks/routes";
import { useScreenState } from "@/hooks/screen-state";
import { formatMonth, monthOf } from "@/lib/rules/days";
import { type Period, rangeOfPeriod } from "@/lib/rules/periods";
import { trendOf } from "@/lib/rules/trends";

export function DashboardScreen(): ReactNode {
  const routes = useRoutes();
  const today = useToday();
  const birds = useActiveBirds();
  const laying = useLaying(rangeOfPeriod("30 days", today));
  const totals = useMonthTotals(monthOf(today));
  const reminders = useReminders();
  // Last in the queue, because it alone reads every collection.
  const bestDay = useBestDay();

  function logEggs(): void {
    routes.navigate("Eggs");
    routes.navigate("CollectionForm", {});
  }

  function openFinance(): void {
    useScreenState.setState({ month: null });
    routes.navigate("Finance");
  }

  // `initial: false` leaves the menu underneath, for Back.
  const openInMore = (screen: "Reports" | "Reminders") =>
    routes.navigate("More", { screen, initial: false, pop: true });

  function openReport(period: Period): void {
    useScreenState.setState({ period });
    openInMore("Reports");
  }

  return (
    <Screen title="Dashboard">
      <ScrollingPage>
        {birds && laying && totals && reminders && bestDay !== undefined && (
          <>
            {!birds.hasEvents && <StartingFlockCard />}
            <DashboardFigures laying={laying} birds={birds} bestDay={bestDay} onOpenReport={openReport} />
            <Section title={formatMonth(monthOf(today))}>
              <Pressable role="button" onPress={openFinance} className="active:opacity-70">
                <MoneyTiles screen="dashboard" totals={totals} />
              </Pressable>
            </Section>
            <Section title="Last 14 days">
              <Card onPress={() => openReport("30 days")}>
                <EggChart trend={trendOf(laying.days.slice(-14))} />
              </Card>
            </Section>
            <NextReminders reminders={reminders} onOpen={() => openInMore("Reminders")} />
          </>
        )}
      </ScrollingPage>
      <View className="border-t border-line px-4 py-3">
        <Button label="Log eggs" icon={Egg} onPress={logEggs} className="min-h-14 rounded-2xl" />
      </View>
    </Screen>
  );
}
