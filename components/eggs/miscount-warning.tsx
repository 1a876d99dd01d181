import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { LayingRate } from "@/lib/rules/laying";

export function MiscountWarning({ rate }: { rate: LayingRate }): ReactNode {
  if (!rate.exceedsFemales) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={TriangleAlert} tone="loss" size={16} />
      <Text variant="note" tone="loss" className="flex-1">
        More eggs than females: possible miscount
      </Text>
    </View>
  );
}
