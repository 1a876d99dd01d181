import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { toast, Toaster } from "sonner-native";
import { fontFamilies } from "@/constants/fonts";
import { usePalette } from "@/hooks/appearance";

/** A toast and a haptic, once a write is safely stored. */
export function announceDone(message: string): void {
  toast.success(message);
  // A phone without a vibrator rejects, and the toast is enough there.
  if (Platform.OS !== "web") notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

export function Toasts(): ReactNode {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      duration={2500}
      visibleToasts={1}
      toastOptions={{
        style: {
          backgroundColor: palette.card,
          borderColor: palette.primary,
          borderWidth: 1,
          paddingVertical: 10,
        },
        titleStyle: { color: palette.ink, fontFamily: fontFamilies.strong, fontWeight: "normal" },
      }}
    />
  );
}
