import type { ReactNode } from "react";
import { EggList } from "@/components/eggs/egg-list";
import { Screen } from "@/components/ui/screen";
import { useEggPages } from "@/hooks/queries";

export function EggsScreen(): ReactNode {
  const { pages, loadMore } = useEggPages();
  return (
    <Screen title="Eggs">
      <EggList pages={pages} loadMore={loadMore} />
    </Screen>
  );
}
