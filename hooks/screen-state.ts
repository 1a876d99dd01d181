import { create } from "zustand";
import type { DayRange, Month } from "@/lib/rules/days";
import { DEFAULT_SYMBOL } from "@/lib/rules/money";
import type { Period } from "@/lib/rules/periods";

type ScreenState = {
  /** A copy of the stored setting. */
  currencySymbol: string;
  /** Null follows today into the next month. */
  month: Month | null;
  period: Period | "Custom";
  customRange: DayRange | null;
  /** Goes up with each new collection, which sends the Eggs list to its top. */
  collectionsAdded: number;
  alertsOff: boolean;
  /** A write met a corrupt file. The screens under the form show it once the form closes. */
  damage: unknown;
};

export const useScreenState = create<ScreenState>(() => ({
  currencySymbol: DEFAULT_SYMBOL,
  month: null,
  period: "30 days",
  customRange: null,
  collectionsAdded: 0,
  alertsOff: false,
  damage: null,
}));

export function resetScreenState(): void {
  useScreenState.setState(useScreenState.getInitialState());
}
