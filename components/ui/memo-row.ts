import { type FunctionComponent, memo, type NamedExoticComponent } from "react";
import { shallow } from "zustand/shallow";

/** A list that is read again has new objects for the same records. This redraws only the rows whose values changed. */
export function memoRow<Props extends object>(Row: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(Row, (before, after) =>
    (Object.keys(after) as (keyof Props)[]).every((name) => shallow(before[name], after[name])),
  );
}
