import { type ReactElement, useState } from 'react';
import type { Tint } from '../../theme';
import { type Choice, ChoiceSheet } from '../ui/ChoiceSheet';
import type { Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';

interface Props<T> extends Choice<T> {
  icon: Glyph;
  tint: Tint;
}

/** A row that shows what is chosen, and opens a sheet of the choices. */
export function ChoiceSetting<T extends string>({
  icon,
  tint,
  ...choice
}: Props<T>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        chevron
        icon={icon}
        tint={tint}
        title={choice.title}
        note={choice.titleOf(choice.value)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          {...choice}
          onChange={option => {
            choice.onChange(option);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
