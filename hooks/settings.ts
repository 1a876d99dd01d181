import { queryOptions, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { farm } from "@/lib/db/farm";
import { readSettings } from "@/lib/db/settings";
import type { MoneyStyle } from "@/lib/rules/money";
import { type Separators, separatorsFrom } from "@/lib/rules/numerals";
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

export const PhoneSeparators = createContext(separatorsFrom(null, null));

export const useSeparators = (): Separators => use(PhoneSeparators);

export function useMoneyStyle(): MoneyStyle {
  return { ...useSeparators(), symbol: useScreenState((state) => state.currencySymbol) };
}
