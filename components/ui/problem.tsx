import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Text } from "./text";

/** An error's first line says what is wrong, and any further line gives the detail. */
export function Problem({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    // On a phone, the alert role alone announces nothing.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View role="alert" accessible>
      {message.split("\n").map((line, index) => (
        <Text key={index} variant={index === 0 ? "label" : "small"} tone="loss">
          {line}
        </Text>
      ))}
    </View>
  );
}
