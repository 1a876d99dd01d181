import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Bird from "lucide-react-native/icons/bird";
import Egg from "lucide-react-native/icons/egg";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { TabRoutes } from "@/hooks/routes";

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Eggs: Egg,
  Flock: Bird,
  Finance: Wallet,
  More: Ellipsis,
};

/** Each tab is as wide as its name needs: in five equal parts of 320, "Dashboard" would be cut. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? "ink" : "soft";
        return (
          <Pressable
            key={key}
            // VoiceOver has no tab role for React Native's to map to.
            role={Platform.OS === "ios" ? "button" : "tab"}
            aria-selected={selected}
            testID={`tab.${name.toLowerCase()}`}
            onPress={() => {
              // Pressed again, the More tab hears this and returns to its menu.
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              if (!selected) navigation.navigate(name);
            }}
            className="min-h-[60px] min-w-[58px] grow items-center justify-center gap-0.5 active:opacity-60"
          >
            <Icon icon={ICONS[name as keyof TabRoutes]} tone={tone} size={24} />
            <Text
              variant="label"
              tone={tone}
              maxFontSizeMultiplier={1.25}
              className="text-[12px] leading-[16px]"
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
