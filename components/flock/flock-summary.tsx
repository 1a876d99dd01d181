import Bird from "lucide-react-native/icons/bird";
import type { ReactNode } from "react";
import { FigureCard, FigureGrid } from "@/components/ui/figure-card";
import { Tiles } from "@/components/ui/tiles";
import { type Birds, birdTotal, describeRatio } from "@/lib/rules/flock";

export function FlockSummary({ birds }: { birds: Birds }): ReactNode {
  return (
    <>
      <FigureGrid>
        <FigureCard
          caption="Active birds"
          icon={Bird}
          accent="primary"
          figure={birdTotal(birds)}
          testID="flock.birds"
          footnote="All arrivals, less all departures"
        />
      </FigureGrid>
      <Tiles
        tiles={[
          { caption: "Females", figure: birds.females, testID: "flock.females" },
          { caption: "Males", figure: birds.males, testID: "flock.males" },
          { caption: "Ratio", figure: describeRatio(birds), testID: "flock.ratio" },
        ]}
      />
    </>
  );
}
