import { useState, type ReactElement, type ReactNode } from 'react';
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
}: Props): ReactElement | null {
  // iOS shows one sheet at a time, so this one steps aside for the question.
  const [asking, setAsking] = useState(false);

  async function close() {
    if (!edited) return onClose();
    setAsking(true);
    if (await confirmDiscard()) onClose();
    else setAsking(false);
  }

  if (asking) return null;
  return (
    <Sheet title={title} onClose={close} padded>
      {children}
      <FieldError of={attempt?.error} />
      <Button title={action} busy={attempt?.busy} onPress={onSubmit} />
    </Sheet>
  );
}
