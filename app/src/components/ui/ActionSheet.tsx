import type { ReactElement } from 'react';
import type { Glyph } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface Action {
  title: string;
  icon: Glyph;
  destructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  /** Falsy entries are left out. */
  actions: (Action | false | null | undefined)[];
  onClose(): void;
}

/** It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(
        action =>
          action && (
            <Row
              key={action.title}
              title={action.title}
              icon={action.icon}
              color={action.destructive ? 'red' : undefined}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
