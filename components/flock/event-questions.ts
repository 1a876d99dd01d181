import type { Question } from "@/components/ui/confirm";
import type { Finish } from "@/components/ui/use-sheet-form";
import { removeEvent, storeEvent } from "@/hooks/writes";
import type { LinkedFate } from "@/lib/db/flock";
import { formatDay } from "@/lib/rules/days";
import { describeBirds, EVENT_NAMES, type EventDraft, type FlockEvent } from "@/lib/rules/flock";
import { dayOf } from "@/lib/rules/stamps";

export const savedMessage = ({ type }: EventDraft): string => `${EVENT_NAMES[type]} saved`;

export function eventDeletion(event: FlockEvent, finish: Finish): Question {
  const title = "Delete this event?";
  const what = `${EVENT_NAMES[event.type]} on ${formatDay(dayOf(event.occurredAt))}: ${describeBirds(event)}`;
  const deleteAlone = () => removeEvent(event.id, "keep").then(() => finish("Event deleted"));
  if (event.financeEntryId === null)
    return { title, hint: what, answers: [{ label: "Delete", run: deleteAlone }] };
  return {
    title,
    hint: `${what}. It has a linked finance entry.`,
    answers: [
      {
        label: "Delete both",
        run: () => removeEvent(event.id, "delete").then(() => finish("Event and entry deleted")),
      },
      { label: "Delete the event only", variant: "outline", run: deleteAlone },
    ],
  };
}

export function unlinking(id: string, draft: EventDraft, finish: Finish): Question {
  const save = (entry: LinkedFate) => storeEvent(draft, id, entry).then(() => finish(savedMessage(draft)));
  return {
    title: "Delete its finance entry?",
    hint: "This event will no longer be recorded in finance. A kept entry stays in your balance.",
    answers: [
      { label: "Delete the entry", run: () => save("delete") },
      { label: "Keep the entry", variant: "outline", run: () => save("keep") },
    ],
  };
}
