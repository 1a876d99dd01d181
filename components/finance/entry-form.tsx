import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { IconButton } from "@/components/ui/button";
import { ChoiceField } from "@/components/ui/choice-field";
import { useConfirm } from "@/components/ui/confirm";
import { CountField } from "@/components/ui/count-field";
import { PickerField } from "@/components/ui/date-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useSheetForm } from "@/components/ui/use-sheet-form";
import { useFormClock } from "@/hooks/clock";
import { useRoutes } from "@/hooks/routes";
import { useMoneyStyle } from "@/hooks/settings";
import { storeEntry } from "@/hooks/writes";
import { formatMonth, localDay, monthOf } from "@/lib/rules/days";
import { capitalised } from "@/lib/rules/figures";
import {
  CATEGORIES,
  describeEntry,
  ENTRY_KINDS,
  type EntryDraft,
  entryForm,
  type FinanceEntry,
  MAX_OCCURRENCES,
  mayStayInFuture,
  MIN_OCCURRENCES,
  REPEATS,
  type TypedEntry,
} from "@/lib/rules/finance";
import { formatAmount } from "@/lib/rules/money";
import { entryDeletion } from "./deletion";
import { LinkedEventCard } from "./linked-event-card";

// The month is named, because the list may be showing another.
function savedMessage({ repeat, occurrences, date }: EntryDraft): string {
  const month = formatMonth(monthOf(date));
  return repeat === "none" ? `Saved in ${month}` : `${occurrences} entries saved, from ${month}`;
}

export function EntryForm({ entry, copyOf }: { entry?: FinanceEntry; copyOf?: FinanceEntry }): ReactNode {
  const routes = useRoutes();
  const confirm = useConfirm();
  const money = useMoneyStyle();
  const today = localDay(useFormClock());
  const source = entry ?? copyOf;

  const form = useSheetForm<TypedEntry, EntryDraft>({
    defaults: {
      kind: source?.kind ?? "income",
      category: source?.category ?? "eggs",
      amount: source ? formatAmount(source.amountCents, money) : "",
      date: entry?.date ?? today,
      description: source?.description ?? "",
      repeat: "none",
      occurrences: String(MIN_OCCURRENCES),
    },
    schema: (now) => entryForm(entry, money, localDay(now)),
    save: (draft, finish) => storeEntry(draft, entry?.id).then(() => finish(savedMessage(draft))),
  });
  const { control } = form;
  const [kind, repeat] = useWatch({ control, name: ["kind", "repeat"] });

  return (
    <FormSheet
      title={entry ? "Edit entry" : "New entry"}
      form={form}
      actions={
        entry && (
          <IconButton
            label="Duplicate"
            icon={Copy}
            onPress={() => routes.replace("EntryForm", { copyOf: entry })}
          />
        )
      }
      onDelete={entry && (() => confirm(entryDeletion(entry, money, form.finish)))}
    >
      {entry?.flockEventId ? (
        <LinkedEventCard summary={describeEntry(entry, money)} eventId={entry.flockEventId} />
      ) : (
        <ChoiceField
          control={control}
          name="kind"
          label="Kind"
          layout="track"
          options={ENTRY_KINDS}
          nameOf={capitalised}
          onChosen={(chosen: TypedEntry["kind"]) => form.fill({ category: CATEGORIES[chosen][0] })}
        />
      )}
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORIES[kind]}
        nameOf={capitalised}
      />
      {!entry?.flockEventId && (
        <>
          <TextField
            control={control}
            name="amount"
            label="Amount"
            inputMode="decimal"
            placeholder={money.symbol + formatAmount(0, money)}
          />
          <PickerField
            control={control}
            name="date"
            label="Date"
            mode="date"
            lastDay={mayStayInFuture(entry, today) ? undefined : today}
          />
        </>
      )}
      <TextField control={control} name="description" label="Description" placeholder="Optional" multiline />
      {!entry && (
        <ChoiceField
          control={control}
          name="repeat"
          label="Repeat"
          layout="track"
          options={REPEATS}
          nameOf={capitalised}
        />
      )}
      {repeat !== "none" && (
        <CountField
          control={control}
          name="occurrences"
          label="Occurrences"
          min={MIN_OCCURRENCES}
          max={MAX_OCCURRENCES}
        />
      )}
      {(repeat !== "none" || entry?.seriesId) && (
        <Text variant="small" tone="soft">
          {entry
            ? "One of a series. Changes apply to this entry only."
            : "This entry is the first. Each later one counts from its own date."}
        </Text>
      )}
    </FormSheet>
  );
}
