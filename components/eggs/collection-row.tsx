import type { ReactNode } from "react";
import { View } from "react-native";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { describeGrades, type EggCollection, eggTotal } from "@/lib/rules/eggs";
import { timeOf } from "@/lib/rules/stamps";

type Props = {
  collection: EggCollection;
  onEdit(collection: EggCollection): void;
  onDelete(collection: EggCollection): void;
};

export function CollectionRow({ collection, onEdit, onDelete }: Props): ReactNode {
  return (
    <SwipeRow
      recordId={collection.id}
      testID="eggs.row"
      onPress={() => onEdit(collection)}
      onDelete={() => onDelete(collection)}
    >
      <Text variant="label" className="min-w-[52px] pl-3">
        {timeOf(collection.collectedAt)}
      </Text>
      <View className="flex-1">
        <Text variant="small" tone="soft">
          {describeGrades(collection)}
        </Text>
        {collection.note ? (
          <Text variant="small" numberOfLines={2}>
            {collection.note}
          </Text>
        ) : null}
      </View>
      <Text variant="amount" className="pr-3">
        {eggTotal(collection)}
      </Text>
    </SwipeRow>
  );
}
