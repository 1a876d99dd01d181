import type { Answer, Question } from "@/components/ui/confirm";
import type { Finish } from "@/components/ui/use-sheet-form";
import { removeEntry } from "@/hooks/writes";
import type { EntryDeletion } from "@/lib/db/finance";
import { describeEntry, type FinanceEntry } from "@/lib/rules/finance";
import type { MoneyStyle } from "@/lib/rules/money";

const DONE: Record<EntryDeletion, string> = {
  "this one": "Entry deleted",
  "this and following": "Entries deleted",
  both: "Entry and event deleted",
};

export function entryDeletion(entry: FinanceEntry, money: MoneyStyle, finish: Finish): Question {
  const answer = (label: string, reach: EntryDeletion, variant?: "outline"): Answer => ({
    label,
    variant,
    run: () => removeEntry(entry.id, reach).then(() => finish(DONE[reach])),
  });
  const title = "Delete this entry?";
  const what = describeEntry(entry, money);

  if (entry.flockEventId !== null) {
    return {
      title,
      hint: `${what}. Deleting its linked flock event too changes the bird count.`,
      answers: [answer("Delete both", "both"), answer("Delete the entry only", "this one", "outline")],
    };
  }
  if (entry.seriesId !== null) {
    return {
      title,
      hint: `${what}. It is one of a series.`,
      answers: [
        answer("Delete this one", "this one"),
        answer("Delete this and following", "this and following"),
      ],
    };
  }
  return { title, hint: what, answers: [answer("Delete", "this one")] };
}
