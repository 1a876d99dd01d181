import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { toast, Toaster } from "sonner-native";
import { fontFamilies } from "@/constants/fonts";
import { usePalette } from "@/hooks/appearance";

const FADE = { enter: FadeIn.duration(120), exit: FadeOut.duration(120) };

/** A toast and a haptic, once a write is safely stored. */
export function announceDone(message: string): void {
  // Two frames on, so that drawing the toast does not hold back the new figures.
  requestAnimationFrame(() => requestAnimationFrame(() => toast.success(message)));
  AccessibilityInfo.announceForAccessibility(message);
  // A phone without a vibrator rejects, and the toast is enough there.
  if (Platform.OS !== "web") notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/** A toast lies over the title bar, and must not take a tap meant for Back. */
function Untouchable({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="status" className="w-full" style={{ pointerEvents: "none" }}>
      {children}
    </View>
  );
}

export function Toasts(): ReactNode {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      duration={2500}
      visibleToasts={1}
      animation={FADE}
      ToastWrapper={Untouchable}
      toastOptions={{
        style: {
          backgroundColor: palette.card,
          borderColor: palette.primary,
          borderWidth: 1,
          paddingVertical: 10,
          marginHorizontal: 8,
        },
        titleStyle: { color: palette.ink, fontFamily: fontFamilies.strong, fontWeight: "normal" },
      }}
    />
  );
}
