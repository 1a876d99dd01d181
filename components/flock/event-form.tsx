import type { ReactNode } from "react";
import { ChoiceField } from "@/components/ui/choice-field";
import { useConfirm } from "@/components/ui/confirm";
import { CountField, countText } from "@/components/ui/count-field";
import { DateTimeField } from "@/components/ui/date-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useSheetForm } from "@/components/ui/use-sheet-form";
import { useFormClock } from "@/hooks/clock";
import { useMoneyStyle } from "@/hooks/settings";
import { storeEvent } from "@/hooks/writes";
import {
  EVENT_NAMES,
  EVENT_TYPES,
  type EventDraft,
  eventForm,
  type EventType,
  type FlockEvent,
  MAX_BIRDS,
  type TypedEvent,
} from "@/lib/rules/flock";
import { formatAmount } from "@/lib/rules/money";
import { stampOf } from "@/lib/rules/stamps";
import { showStamp } from "@/lib/rules/typed-fields";
import { eventDeletion, savedMessage, unlinking } from "./event-questions";
import { TradeFields } from "./trade-fields";
import { TypeHint } from "./type-hint";

export function EventForm({ event, type }: { event?: FlockEvent; type?: EventType }): ReactNode {
  const confirm = useConfirm();
  const money = useMoneyStyle();
  const now = useFormClock();

  const form = useSheetForm<TypedEvent, EventDraft>({
    defaults: {
      // No type is guessed: a death saved as a purchase would put the count out twice over.
      type: event?.type ?? type ?? null,
      females: countText(event?.females),
      males: countText(event?.males),
      unitPrice: event?.unitPriceCents ? formatAmount(event.unitPriceCents, money) : "",
      recordInFinance: Boolean(event?.financeEntryId),
      occurredAt: showStamp(event?.occurredAt ?? stampOf(now)),
      note: event?.note ?? "",
    },
    schema: (checkedAt) => eventForm(money, checkedAt),
    async save(draft, finish) {
      if (event?.financeEntryId && !draft.recordInFinance) return confirm(unlinking(event.id, draft, finish));
      await storeEvent(draft, event?.id);
      finish(savedMessage(draft));
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={event ? "Edit flock event" : "New flock event"}
      form={form}
      onDelete={event && (() => confirm(eventDeletion(event, form.finish)))}
    >
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={EVENT_TYPES}
        nameOf={(option) => EVENT_NAMES[option]}
      />
      <CountField control={control} name="females" label="Females" max={MAX_BIRDS} />
      <CountField control={control} name="males" label="Males" max={MAX_BIRDS} />
      <TypeHint control={control} />
      <TradeFields control={control} />
      <DateTimeField control={control} name="occurredAt" />
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </FormSheet>
  );
}
