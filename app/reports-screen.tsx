import type { ReactNode } from "react";
import { CustomReport } from "@/components/reports/custom-report";
import { PeriodReport } from "@/components/reports/period-report";
import { Choices } from "@/components/ui/choices";
import { Screen, ScrollingPage } from "@/components/ui/screen";
import { useToday } from "@/hooks/clock";
import { useRoutes } from "@/hooks/routes";
import { useScreenState } from "@/hooks/screen-state";
import { PERIODS, rangeOfPeriod } from "@/lib/rules/periods";

const OPTIONS = [...PERIODS, "Custom"] as const;

export function ReportsScreen(): ReactNode {
  const routes = useRoutes();
  const today = useToday();
  const period = useScreenState((state) => state.period);
  return (
    <Screen title="Reports" onBack={routes.goBack}>
      <ScrollingPage>
        <Choices
          label="Period"
          options={OPTIONS}
          nameOf={String}
          value={period}
          onChange={(chosen) => useScreenState.setState({ period: chosen })}
        />
        {period === "Custom" ? <CustomReport /> : <PeriodReport range={rangeOfPeriod(period, today)} />}
      </ScrollingPage>
    </Screen>
  );
}
