import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "./icon";

type Props = { recordId: string; testID: string; onPress(): void; onDelete(): void; children: ReactNode };

const REVEALED = 72;
const SLOP = 12;
const SLIDE = { duration: 140, useNativeDriver: Platform.OS !== "web" };

/**
 * A row that opens on a tap, and shows a delete tile when it is swiped left.
 * The library's Swipeable mounts a dozen shared values for each row, which slows the list.
 */
export function SwipeRow({ recordId, testID, onPress, onDelete, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === recordId;
  // The list reuses a row for another record, which must not arrive swiped open.
  if (swipedId !== null && !swiped) setSwipedId(null);
  useEffect(() => (swiped ? () => offset.setValue(0) : undefined), [swiped, offset]);

  function settle(open: boolean): void {
    Animated.timing(offset, { ...SLIDE, toValue: open ? -REVEALED : 0 }).start(({ finished }) => {
      if (finished && !open) setSwipedId(null);
    });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setSwipedId(recordId))
    .onUpdate(({ translationX }) => offset.setValue(Math.max(-REVEALED, Math.min(0, translationX))))
    .onEnd(({ translationX }) => settle(translationX < -REVEALED / 3));

  function askToDelete(): void {
    settle(false);
    onDelete();
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {swiped && (
          <Pressable
            role="button"
            aria-label="Delete"
            onPress={askToDelete}
            className="absolute bottom-1 right-0 top-1 w-16 items-center justify-center rounded-xl bg-loss active:opacity-70"
          >
            <Icon icon={Trash} tone="page" size={22} />
          </Pressable>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <Pressable
            role="button"
            testID={testID}
            // Touching a swiped row closes it. A browser also sends a click at the end of a drag.
            onPressIn={() => swiped && settle(false)}
            onPress={() => swiped || onPress()}
            className="min-h-14 flex-row items-center gap-3 border-b border-line bg-page py-2 active:bg-fill"
          >
            {children}
          </Pressable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
