import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/components/ui/classes";
import { memoRow } from "@/components/ui/memo-row";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/appearance";
import { describeGrades, EGG_GRADES, type EggCollection, eggTotal } from "@/lib/rules/eggs";
import { timeOf } from "@/lib/rules/stamps";

type Props = {
  collection: EggCollection;
  onEdit(collection: EggCollection): void;
  onDelete(collection: EggCollection): void;
};

function Row({ collection, onEdit, onDelete }: Props): ReactNode {
  const largeText = useTextScale() > 1.3;
  return (
    <SwipeRow
      recordId={collection.id}
      testID="eggs.row"
      onPress={() => onEdit(collection)}
      onDelete={() => onDelete(collection)}
    >
      <View className={classes("flex-1 gap-x-3 pl-3", !largeText && "flex-row items-center")}>
        <Text variant="label" className="min-w-11">
          {timeOf(collection.collectedAt)}
        </Text>
        <View className="shrink">
          <Text variant="small" tone="soft">
            {describeGrades(
              collection,
              EGG_GRADES.filter((grade) => collection[grade] > 0),
            )}
          </Text>
          {collection.note ? (
            <Text variant="small" numberOfLines={2}>
              {collection.note}
            </Text>
          ) : null}
        </View>
      </View>
      <Text variant="amount" className="pr-3">
        {eggTotal(collection)}
      </Text>
    </SwipeRow>
  );
}

export const CollectionRow = memoRow(Row);
