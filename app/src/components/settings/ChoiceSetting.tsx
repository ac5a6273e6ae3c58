import { type ReactElement, useState } from 'react';
import type { Tint } from '../../theme';
import { ChoiceRow } from '../ui/ChoiceRow';
import type { Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface Props<T> {
  icon: Glyph;
  tint: Tint;
  title: string;
  options: readonly T[];
  titleOf(option: T): string;
  value: T;
  onChange(option: T): void;
}

/** A row that shows what is chosen, and opens a sheet of the choices. */
export function ChoiceSetting<T extends string>({
  options,
  titleOf,
  value,
  onChange,
  ...row
}: Props<T>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        {...row}
        chevron
        note={titleOf(value)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={row.title} onClose={() => setChoosing(false)}>
          <Section close role="radiogroup" label={row.title}>
            {options.map(option => (
              <ChoiceRow
                key={option}
                role="radio"
                title={titleOf(option)}
                checked={option === value}
                onPress={() => {
                  onChange(option);
                  setChoosing(false);
                }}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
