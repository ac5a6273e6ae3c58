import type { ReactElement } from 'react';
import type { Tint } from '../../theme';
import type { Glyph } from './Icon';
import { Row } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';

export interface Action {
  title: string;
  icon: Glyph;
  tint?: Tint;
  destructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  /** Falsy entries are left out. */
  actions: (Action | false | null | undefined)[];
  onClose(): void;
}

/** It closes before the chosen action runs. Destructive ones come last, in a group of their own. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  const offered = actions.filter(action => !!action);
  const groups = [
    offered.filter(action => !action.destructive),
    offered.filter(action => action.destructive),
  ].filter(group => group.length > 0);
  return (
    <Sheet title={title} onClose={onClose}>
      {groups.map((group, at) => (
        <Section key={at} close>
          {group.map(action => (
            <Row
              key={action.title}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
