import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/ui/choice-field";
import { useConfirm } from "@/components/ui/confirm";
import { CountField } from "@/components/ui/count-field";
import { PickerField } from "@/components/ui/date-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useSheetForm } from "@/components/ui/use-sheet-form";
import { useToday } from "@/hooks/clock";
import { useSeparators } from "@/hooks/settings";
import { removeReminder, storeReminder } from "@/hooks/writes";
import { weekdayOf } from "@/lib/rules/days";
import { capitalised } from "@/lib/rules/figures";
import {
  LAST_MONTH_DAY,
  RECURRENCES,
  type Reminder,
  type ReminderDraft,
  reminderForm,
  TASK_TYPES,
  type TypedReminder,
  WEEKDAYS,
  weekdayName,
} from "@/lib/rules/reminders";
import { Suggestions } from "./suggestions";

export function ReminderForm({ reminder }: { reminder?: Reminder }): ReactNode {
  const confirm = useConfirm();
  const separators = useSeparators();
  const today = useToday();

  const form = useSheetForm<TypedReminder, ReminderDraft>({
    defaults: {
      title: reminder?.title ?? "",
      taskType: reminder?.taskType ?? "other",
      time: reminder?.time ?? "08:00",
      recurrence: reminder?.recurrence ?? "daily",
      weekday: reminder?.weekday ?? weekdayOf(today),
      monthDay: String(reminder?.monthDay ?? 1),
      startDate: reminder?.startDate ?? today,
    },
    schema: () => reminderForm(separators),
    save: (draft, finish) => storeReminder(draft, reminder?.id).then(() => finish("Reminder saved")),
  });
  const { control } = form;
  const recurrence = useWatch({ control, name: "recurrence" });

  function askToDelete({ id, title }: Reminder): void {
    const run = () => removeReminder(id).then(() => form.finish("Reminder deleted"));
    confirm({ title: "Delete this reminder?", hint: title, answers: [{ label: "Delete", run }] });
  }

  return (
    <FormSheet
      title={reminder ? "Edit reminder" : "New reminder"}
      form={form}
      onDelete={reminder && (() => askToDelete(reminder))}
    >
      {!reminder && <Suggestions onPick={form.fill} />}
      <TextField control={control} name="title" label="Title" />
      <ChoiceField control={control} name="taskType" label="Task" options={TASK_TYPES} nameOf={capitalised} />
      <ChoiceField
        control={control}
        name="recurrence"
        label="Repeat"
        layout="track"
        options={RECURRENCES}
        nameOf={capitalised}
      />
      {recurrence === "weekly" && (
        <ChoiceField
          control={control}
          name="weekday"
          label="Weekday"
          options={WEEKDAYS}
          nameOf={weekdayName}
        />
      )}
      {recurrence === "monthly" && (
        <CountField control={control} name="monthDay" label="Day of month" min={1} max={LAST_MONTH_DAY} />
      )}
      <PickerField control={control} name="time" label="Time" mode="time" />
      <PickerField
        control={control}
        name="startDate"
        label={recurrence === "once" ? "Date" : "Start date"}
        mode="date"
      />
    </FormSheet>
  );
}
