import Bell from "lucide-react-native/icons/bell";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/rows";
import { Screen, ScrollingPage } from "@/components/ui/screen";
import { useRoutes } from "@/hooks/routes";

const DESTINATIONS = [
  { label: "Reminders", hint: "Feeding, medication and cleaning", icon: Bell, accent: "eggs" },
  { label: "Reports", hint: "Laying, flock and profit over time", icon: ChartColumn, accent: "rate" },
  { label: "Settings", hint: "Currency, backup and reset", icon: Settings, accent: "primary" },
] as const;

export function MenuScreen(): ReactNode {
  const routes = useRoutes();
  return (
    <Screen title="More">
      <ScrollingPage>
        <Card className="gap-5">
          {DESTINATIONS.map((row) => (
            <MenuRow key={row.label} {...row} onPress={() => routes.navigate(row.label)} />
          ))}
        </Card>
      </ScrollingPage>
    </Screen>
  );
}
