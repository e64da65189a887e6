import type { ReactElement, ReactNode } from 'react';

import { RadioRow } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'leading' | 'tone' | 'isDisabled'
> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'action'
> {
  options: readonly SheetOption<Value>[];
  /** With a value (null included) the options are radio buttons; without one, actions. */
  selectedValue?: Value;
  /** Fires after `onClose`. */
  onSelect(value: Value): void;
  /** Drawn below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption(
    { value, label, ...rowProps }: SheetOption<Value>,
    index: number,
  ): ReactElement {
    function selectOption(): void {
      sheetProps.onClose();
      onSelect(value);
    }

    return selectedValue === undefined ? (
      <ListRow key={index} {...rowProps} title={label} trailing={null} onPress={selectOption} />
    ) : (
      <RadioRow
        key={index}
        {...rowProps}
        title={label}
        isChecked={value === selectedValue}
        onPress={selectOption}
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>{options.map(renderOption)}</ListGroup>
      {children}
    </Sheet>
  );
}
