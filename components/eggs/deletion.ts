import type { Question } from "@/components/ui/confirm";
import type { Finish } from "@/components/ui/use-sheet-form";
import { removeCollection } from "@/hooks/writes";
import { formatDay } from "@/lib/rules/days";
import { type EggCollection, eggTotal } from "@/lib/rules/eggs";
import { counted } from "@/lib/rules/figures";
import { dayOf, timeOf } from "@/lib/rules/stamps";

export function collectionDeletion(collection: EggCollection, finish: Finish): Question {
  const { id, collectedAt } = collection;
  return {
    title: "Delete this collection?",
    hint: `${counted(eggTotal(collection), "egg")} on ${formatDay(dayOf(collectedAt))} at ${timeOf(collectedAt)}`,
    answers: [{ label: "Delete", run: () => removeCollection(id).then(() => finish("Collection deleted")) }],
  };
}
