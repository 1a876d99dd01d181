import Bird from "lucide-react-native/icons/bird";
import Egg from "lucide-react-native/icons/egg";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { AverageCard, RateCard } from "@/components/eggs/laying-cards";
import { FigureCard, FigureGrid } from "@/components/ui/figure-card";
import { useRoutes } from "@/hooks/routes";
import type { BestDay } from "@/lib/db/eggs";
import type { Laying } from "@/lib/db/laying";
import { formatDay } from "@/lib/rules/days";
import { describeGrades } from "@/lib/rules/eggs";
import { type Birds, birdTotal, describeBirds } from "@/lib/rules/flock";
import { summariseLaying } from "@/lib/rules/laying";
import type { Period } from "@/lib/rules/periods";

type Props = {
  /** The last 30 days. */
  laying: Laying;
  birds: Birds;
  bestDay: BestDay | null;
  onOpenReport(period: Period): void;
};

export function DashboardFigures({ laying, birds, bestDay, onOpenReport }: Props): ReactNode {
  const routes = useRoutes();
  const lastDays = (count: number) => summariseLaying(laying.days.slice(-count), laying.firstCollection);
  const today = lastDays(1);
  return (
    <FigureGrid>
      <FigureCard
        caption="Eggs today"
        icon={Egg}
        accent="eggs"
        figure={today.eggs}
        testID="dashboard.eggs-today"
        footnote={today.eggs > 0 ? describeGrades(today) : "None logged yet"}
        onPress={() => routes.navigate("Eggs")}
      />
      <RateCard
        caption="Rate today"
        summary={today}
        testID="dashboard.rate-today"
        onPress={() => routes.navigate(today.femaleDays > 0 ? "Eggs" : "Flock")}
      />
      <FigureCard
        caption="Active birds"
        icon={Bird}
        accent="primary"
        figure={birdTotal(birds)}
        testID="dashboard.birds"
        footnote={describeBirds(birds)}
        onPress={() => routes.navigate("Flock")}
      />
      <RateCard
        caption="7-day rate"
        summary={lastDays(7)}
        testID="dashboard.rate-7d"
        onPress={() => onOpenReport("7 days")}
      />
      <AverageCard
        caption="30-day average"
        summary={lastDays(30)}
        testID="dashboard.average-30d"
        onPress={() => onOpenReport("30 days")}
      />
      {bestDay && (
        <FigureCard
          caption="Best day"
          icon={Trophy}
          accent="eggs"
          figure={bestDay.eggs}
          testID="dashboard.best-day-eggs"
          footnote={`Eggs on ${formatDay(bestDay.day)}`}
          onPress={() => routes.navigate("Eggs")}
        />
      )}
    </FigureGrid>
  );
}
