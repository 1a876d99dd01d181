import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./icon";

type Props = { recordId: string; testID: string; onPress(): void; onDelete(): void; children: ReactNode };

/** A row that opens on a tap, and shows a delete tile when it is swiped left. */
export function SwipeRow({ recordId, testID, onPress, onDelete, children }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === recordId;

  // The list reuses a row for another record, which must not arrive swiped open.
  useEffect(() => {
    if (swipedId !== null && !swiped) swipeable.current?.close();
  }, [swipedId, swiped]);

  const deleteTile = () => (
    <View className="w-[72px] py-1 pl-2">
      {swiped && (
        <Pressable
          role="button"
          aria-label="Delete"
          onPress={() => {
            swipeable.current?.close();
            onDelete();
          }}
          className="flex-1 items-center justify-center rounded-xl bg-loss active:opacity-70"
        >
          <Icon icon={Trash} tone="page" size={22} />
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={deleteTile}
      onSwipeableOpenStartDrag={() => setSwipedId(recordId)}
      onSwipeableClose={() => setSwipedId(null)}
    >
      <Pressable
        role="button"
        testID={testID}
        onPress={() => swiped || onPress()}
        className="min-h-14 flex-row items-center gap-3 border-b border-line bg-page py-2 active:bg-fill"
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}
