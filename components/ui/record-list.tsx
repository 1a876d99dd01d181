import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode, Ref } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Notice, type NoticeProps } from "./notice";
import { Text } from "./text";

type Props<Item> = Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType" | "onEndReached"
> & {
  /** Undefined until the first read is done. */
  items: Item[] | undefined;
  header?: ReactElement;
  empty: NoticeProps;
  addLabel: string;
  onAdd(): void;
  ref?: Ref<FlashListRef<Item>>;
};

// The last row must scroll clear of the add button.
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 96 };
// The phones' default. A browser's is twice this, which makes a long list slower to open than a short one.
const DRAW_DISTANCE = 250;
// Left on, this would hold the old rows in place and hide a new one above them.
const FOLLOW_THE_TOP = { disabled: true };

export function RecordList<Item>({ items, header, empty, addLabel, onAdd, ...list }: Props<Item>): ReactNode {
  const isEmpty = items?.length === 0;
  return (
    <View className="flex-1">
      {items && (
        <FlashList
          {...list}
          data={items}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <View className="px-4 py-8">
              <Notice {...empty} />
            </View>
          }
          drawDistance={DRAW_DISTANCE}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          keyboardShouldPersistTaps="handled"
        />
      )}
      <View className="absolute bottom-4 left-4 right-4 items-end" pointerEvents="box-none">
        <Pressable
          role="button"
          aria-label={addLabel}
          onPress={() => onAdd()}
          className="min-h-14 max-w-full flex-row items-center gap-2 rounded-[28px] bg-primary px-4 active:opacity-80"
        >
          <Icon icon={Plus} tone="on-primary" size={24} />
          {isEmpty && (
            <Text variant="strong" tone="on-primary" className="shrink pr-1">
              {addLabel}
            </Text>
          )}
        </Pressable>
      </View>
    </View>
  );
}
