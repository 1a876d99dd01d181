import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useConfirm } from "@/components/ui/confirm";
import { CountField, countText } from "@/components/ui/count-field";
import { DateTimeField } from "@/components/ui/date-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useSheetForm } from "@/components/ui/use-sheet-form";
import { useFormClock } from "@/hooks/clock";
import { useSeparators } from "@/hooks/settings";
import { addCollection, changeCollection } from "@/hooks/writes";
import { formatDay, localDay } from "@/lib/rules/days";
import {
  type CollectionDraft,
  collectionForm,
  EGG_GRADES,
  type EggCollection,
  eggTotal,
  MAX_EGGS,
  type TypedCollection,
} from "@/lib/rules/eggs";
import { capitalised, counted, NO_FIGURE } from "@/lib/rules/figures";
import { dayOf, stampOf } from "@/lib/rules/stamps";
import { showStamp, sumOfTyped } from "@/lib/rules/typed-fields";
import { collectionDeletion } from "./deletion";

function LiveTotal({ control }: { control: Control<TypedCollection, unknown, CollectionDraft> }): ReactNode {
  const total = sumOfTyped(useWatch({ control, name: EGG_GRADES }), useSeparators());
  return (
    <Text variant="strong" tone="eggs" aria-live="polite">
      Total: {total === null ? NO_FIGURE : counted(total, "egg")}
    </Text>
  );
}

export function CollectionForm({ collection }: { collection?: EggCollection }): ReactNode {
  const confirm = useConfirm();
  const separators = useSeparators();
  const now = useFormClock();

  const form = useSheetForm<TypedCollection, CollectionDraft>({
    defaults: {
      good: countText(collection?.good),
      cracked: countText(collection?.cracked),
      broken: countText(collection?.broken),
      collectedAt: showStamp(collection?.collectedAt ?? stampOf(now)),
      note: collection?.note ?? "",
    },
    schema: (checkedAt) => collectionForm(separators, checkedAt),
    async save(draft, finish) {
      await (collection ? changeCollection(collection.id, draft) : addCollection(draft));
      const day = dayOf(draft.collectedAt);
      finish(
        `${counted(eggTotal(draft), "egg")} saved${day === localDay(now) ? "" : ` for ${formatDay(day)}`}`,
      );
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={collection ? "Edit collection" : "New collection"}
      summary={<LiveTotal control={control} />}
      form={form}
      onDelete={collection && (() => confirm(collectionDeletion(collection, form.finish)))}
    >
      {EGG_GRADES.map((grade) => (
        <CountField
          key={grade}
          control={control}
          name={grade}
          label={capitalised(grade)}
          max={MAX_EGGS}
          autoFocus={grade === "good" && !collection}
          onSubmit={form.submit}
        />
      ))}
      <DateTimeField control={control} name="collectedAt" />
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </FormSheet>
  );
}
