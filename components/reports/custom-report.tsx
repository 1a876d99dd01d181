import type { ReactNode } from "react";
import { PickerRow } from "@/components/ui/date-fields";
import { FieldFrame } from "@/components/ui/field-frame";
import type { PickerProps } from "@/components/ui/picker-props";
import { useToday } from "@/hooks/clock";
import { useScreenState } from "@/hooks/screen-state";
import type { DayRange } from "@/lib/rules/days";
import { rangeForm, rangeOfPeriod } from "@/lib/rules/periods";
import { PeriodReport } from "./period-report";

export function CustomReport(): ReactNode {
  const today = useToday();
  const range = useScreenState((state) => state.customRange) ?? rangeOfPeriod("30 days", today);
  const issue = rangeForm(today).safeParse(range).error?.issues[0];

  const picker = (label: string, end: keyof DayRange): PickerProps => ({
    label,
    mode: "date",
    value: range[end],
    lastDay: today,
    invalid: issue?.path[0] === end,
    onChange: (day) => useScreenState.setState({ customRange: { ...range, [end]: day } }),
  });

  return (
    <>
      <FieldFrame error={issue?.message}>
        <PickerRow pickers={[picker("From", "from"), picker("To", "to")]} />
      </FieldFrame>
      {!issue && <PeriodReport range={range} />}
    </>
  );
}
