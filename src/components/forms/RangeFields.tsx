import type { ReactNode } from "react";

import type { RangeChoice } from "@/hooks/useRangeChoice";
import { Segments } from "../basics/Segments";
import { FieldPair } from "./Field";
import { DayField } from "./PickerFields";

/** Moving one end of a custom range past the other takes the other along. */
export function RangeFields({
  choice: { names, name, range, isCustom, choose, setCustom },
}: {
  choice: RangeChoice;
}): ReactNode {
  return (
    <>
      <Segments
        label="Range"
        options={names.map((label) => ({ value: label, label }))}
        value={name}
        onChange={choose}
      />
      {isCustom && (
        <FieldPair>
          <DayField
            label="From"
            value={range.from}
            onChange={(from) => setCustom({ from, to: Math.max(from, range.to) })}
          />
          <DayField
            label="To"
            value={range.to}
            onChange={(to) => setCustom({ from: Math.min(range.from, to), to })}
          />
        </FieldPair>
      )}
    </>
  );
}
