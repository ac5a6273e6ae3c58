import type { ReactElement } from 'react';
import { ChoiceRow } from './ChoiceRow';
import { Section } from './Section';
import { Sheet } from './Sheet';

export interface Choice<T> {
  title: string;
  options: readonly T[];
  titleOf(option: T): string;
  value: T;
  onChange(option: T): void;
}

interface Props<T> extends Choice<T> {
  lead?: string;
  disabled?: boolean;
  onClose(): void;
}

/** One of a few values. The caller closes it once a choice has been taken. */
export function ChoiceSheet<T extends string | number | null>({
  options,
  titleOf,
  value,
  onChange,
  disabled,
  ...sheet
}: Props<T>): ReactElement {
  return (
    <Sheet {...sheet}>
      <Section close role="radiogroup" label={sheet.title}>
        {options.map(option => (
          <ChoiceRow
            key={String(option)}
            role="radio"
            title={titleOf(option)}
            checked={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
