import Constants from "expo-constants";
import Coins from "lucide-react-native/icons/coins";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { BackupCard } from "@/components/settings/backup-card";
import { Card, Section } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/rows";
import { Screen, ScrollingPage } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRoutes } from "@/hooks/routes";
import { useMoneyStyle } from "@/hooks/settings";

export function SettingsScreen(): ReactNode {
  const routes = useRoutes();
  const { symbol } = useMoneyStyle();
  return (
    <Screen title="Settings" onBack={routes.goBack}>
      <ScrollingPage>
        <Section title="Money">
          <Card>
            <MenuRow
              label="Currency symbol"
              hint="Shown before every amount"
              icon={Coins}
              value={symbol}
              onPress={() => routes.navigate("CurrencyForm")}
            />
          </Card>
        </Section>
        <Section title="Backup">
          <BackupCard />
        </Section>
        <Section title="Start again">
          <Card>
            <MenuRow
              label="Reset all data"
              hint="Delete every record on this phone"
              icon={Trash}
              accent="loss"
              onPress={() => routes.navigate("ResetForm")}
            />
          </Card>
        </Section>
        <Text variant="note" tone="soft" className="text-center">
          {`Quail Farm ${Constants.expoConfig?.version}`}
        </Text>
      </ScrollingPage>
    </Screen>
  );
}
