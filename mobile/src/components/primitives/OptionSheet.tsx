import type { ReactNode } from 'react';

import type { SingleChoiceProps } from './option';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetBaseProps } from './Sheet';

/** A sheet of radio rows that closes when one is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetBaseProps & SingleChoiceProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {options.map(({ value: optionValue, ...rowProps }, index) => (
        <OptionRow
          key={index}
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </Sheet>
  );
}
