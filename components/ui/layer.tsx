import type { ReactNode } from "react";
import { Platform, View } from "react-native";

type Props = { state: "front" | "covered" | "hidden"; children: ReactNode };

/** Keeps screen readers and a browser's Tab key off whatever is not in front. */
export function Layer({ state, children }: Props): ReactNode {
  const inBrowser = Platform.OS === "web" && {
    inert: state !== "front",
    className: state === "hidden" ? "invisible flex-1" : "flex-1",
  };
  return (
    <View aria-hidden={state !== "front"} collapsable={false} className="flex-1" {...inBrowser}>
      {children}
    </View>
  );
}
