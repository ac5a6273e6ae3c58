import type { ReactElement, ReactNode } from 'react';
import { confirmDiscard } from '../../hooks/useKeepEdits';
import { Button } from './Button';
import { FieldError } from './Field';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  action: string;
  attempt?: { busy: boolean; error: unknown };
  /** If so, closing asks first. */
  edited: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  title,
  action,
  attempt,
  edited,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  async function close(): Promise<void> {
    if (!edited || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={title} onClose={close} padded>
      {children}
      <FieldError of={attempt?.error} />
      <Button title={action} busy={attempt?.busy} onPress={onSubmit} />
    </Sheet>
  );
}
