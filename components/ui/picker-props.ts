import { type Day, localDay, noonOf } from "@/lib/rules/days";
import { localDate, localTime } from "@/lib/rules/stamps";

export type PickerProps = {
  label: string;
  mode: "date" | "time";
  /** A `Day` or a `Time`, by the mode. */
  value: string;
  onChange(value: string): void;
  invalid: boolean;
  lastDay?: Day;
};

// A day on which no zone changed its clocks, so that every time of day exists on it.
const PLAIN_DAY = "2021-01-20";

/** What the phones' picker takes, which works in `Date`s. */
export function nativePickerOptions({ mode, value, onChange, lastDay }: PickerProps): {
  mode: PickerProps["mode"];
  value: Date;
  maximumDate: Date | undefined;
  onValueChange(event: unknown, date: Date): void;
} {
  const isDate = mode === "date";
  // A stored date may lie past the limit, after a flight west, and the picker would move it.
  const limit = isDate && lastDay ? (value > lastDay ? value : lastDay) : undefined;
  return {
    mode,
    value: isDate ? noonOf(value) : localDate({ day: PLAIN_DAY, time: value }),
    maximumDate: limit ? localDate({ day: limit, time: "23:59" }) : undefined,
    onValueChange: (_event, date) => onChange(isDate ? localDay(date) : localTime(date)),
  };
}
