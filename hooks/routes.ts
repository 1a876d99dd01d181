import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { EggCollection } from "@/lib/rules/eggs";
import type { FinanceEntry } from "@/lib/rules/finance";
import type { EventType, FlockEvent } from "@/lib/rules/flock";
import type { Reminder } from "@/lib/rules/reminders";

export type MoreRoutes = { Menu: undefined; Reminders: undefined; Reports: undefined; Settings: undefined };

export type TabRoutes = {
  Dashboard: undefined;
  Eggs: undefined;
  Flock: undefined;
  Finance: undefined;
  More: NavigatorScreenParams<MoreRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: undefined;
  CollectionForm: { collection?: EggCollection };
  EventForm: { event?: FlockEvent; type?: EventType };
  EntryForm: { entry?: FinanceEntry; copyOf?: FinanceEntry };
  ReminderForm: { reminder?: Reminder };
  CurrencyForm: undefined;
  ResetForm: undefined;
};

type Navigation = NativeStackNavigationProp<RootRoutes & TabRoutes & MoreRoutes>;

/** A route that the nearest navigator lacks is passed up to the one that has it. */
export const useRoutes = (): Navigation => useNavigation<Navigation>();
