import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Footer } from '../ui/Footer';

/** The Save button below a list of choices, and why it failed. */
export function SaveFooter({
  save,
}: {
  save(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useAttempt();
  return (
    <Footer>
      <FieldError of={error} />
      <Button title={t('common.save')} busy={busy} onPress={() => run(save)} />
    </Footer>
  );
}
