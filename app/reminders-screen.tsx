import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { AlertsOffBanner } from "@/components/reminders/alerts-off-banner";
import { ReminderRow } from "@/components/reminders/reminder-row";
import { RecordList } from "@/components/ui/record-list";
import { Screen } from "@/components/ui/screen";
import { useReminders } from "@/hooks/queries";
import { useRoutes } from "@/hooks/routes";
import type { Reminder } from "@/lib/rules/reminders";

export function RemindersScreen(): ReactNode {
  const routes = useRoutes();
  const edit = (reminder: Reminder) => routes.navigate("ReminderForm", { reminder });
  return (
    <Screen title="Reminders" onBack={routes.goBack}>
      <RecordList
        items={useReminders()}
        header={<AlertsOffBanner />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReminderRow key={item.id} reminder={item} onEdit={edit} />}
        empty={{
          icon: Bell,
          title: "No reminders yet",
          hint: "Add one for feeding, medication or cleaning.",
        }}
        addLabel="Add reminder"
        onAdd={() => routes.navigate("ReminderForm", {})}
      />
    </Screen>
  );
}
