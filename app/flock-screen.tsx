import Bird from "lucide-react-native/icons/bird";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { EventRow } from "@/components/flock/event-row";
import { FlockSummary } from "@/components/flock/flock-summary";
import { Choices } from "@/components/ui/choices";
import { RecordList } from "@/components/ui/record-list";
import { Screen } from "@/components/ui/screen";
import { useToday } from "@/hooks/clock";
import { useActiveBirds, useEventPages } from "@/hooks/queries";
import { useRoutes } from "@/hooks/routes";
import { useMoneyStyle } from "@/hooks/settings";
import { useEditors } from "@/hooks/use-editors";
import { EVENT_NAMES, EVENT_TYPES, type EventType } from "@/lib/rules/flock";

const FILTERS = [null, ...EVENT_TYPES];

const filterName = (type: EventType | null): string => (type ? EVENT_NAMES[type] : "All");

export function FlockScreen(): ReactNode {
  const routes = useRoutes();
  const { editEvent } = useEditors();
  const today = useToday();
  const money = useMoneyStyle();
  const [chosen, setChosen] = useState<EventType | null>(null);
  const birds = useActiveBirds();
  // The filter is hidden while there is no history, and must not hide the first event.
  if (chosen && birds?.hasEvents === false) setChosen(null);
  const { pages, loadMore } = useEventPages(chosen);
  const events = birds && pages?.flatMap(({ records }) => records);

  return (
    <Screen title="Flock">
      <RecordList
        items={events}
        header={
          <View className="gap-2 pb-5 pt-4">
            {birds && <FlockSummary birds={birds} />}
            {birds?.hasEvents && (
              <View className="pt-3">
                <Choices
                  label="Show"
                  layout="line"
                  options={FILTERS}
                  nameOf={filterName}
                  value={chosen}
                  onChange={setChosen}
                />
              </View>
            )}
          </View>
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EventRow
            event={item}
            isLast={item === events?.at(-1)}
            today={today}
            money={money}
            onEdit={editEvent}
          />
        )}
        onEndReached={loadMore}
        empty={
          chosen
            ? { icon: Bird, title: "None of this type", hint: "Choose All to see the whole history." }
            : { icon: Bird, title: "No birds yet", hint: "Add your initial stock to start counting." }
        }
        addLabel="Add flock event"
        onAdd={() =>
          routes.navigate("EventForm", {
            type: birds?.hasEvents === false ? "initial" : (chosen ?? undefined),
          })
        }
      />
    </Screen>
  );
}
