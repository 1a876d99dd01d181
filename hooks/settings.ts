import { queryOptions, useQuery } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { farm } from "@/lib/db/farm";
import { readSettings } from "@/lib/db/settings";
import type { MoneyStyle } from "@/lib/rules/money";
import { queryClient } from "./query-client";
import { useScreenState } from "./screen-state";

const settingsQuery = queryOptions({
  queryKey: ["settings"],
  async queryFn() {
    const settings = await farm.read(readSettings);
    useScreenState.setState({ currencySymbol: settings.currencySymbol });
    return settings;
  },
});

/** Opens the file while the first screen is still being drawn, and puts the settings first in the queue. */
export function openFarm(): void {
  void queryClient.prefetchQuery(settingsQuery);
}

/** Throws if the file cannot be opened. */
export function useStoredSettings(): void {
  useQuery({ ...settingsQuery, notifyOnChangeProps: ["error"] });
}

export function useMoneyStyle(): MoneyStyle {
  const [{ decimalSeparator, digitGroupingSeparator }] = useLocales();
  const symbol = useScreenState((state) => state.currencySymbol);
  return { symbol, decimal: decimalSeparator ?? ".", group: digitGroupingSeparator ?? "," };
}
