import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type Props = { label: string; onDismiss(): void; children: ReactNode };

/** A panel over a scrim. It is a plain view: a Modal would sit above toasts and fail beside another on iOS. */
export function Sheet({ label, onDismiss, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        className="absolute inset-0 bg-black/60"
      />
      {/* Android draws edge to edge, so it needs the padding too. The keyboard covers the home bar's inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + 8 }}
      >
        <View
          className="w-full max-w-[640px] shrink self-center rounded-t-[40px] bg-card"
          style={{ paddingBottom: bottom }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
