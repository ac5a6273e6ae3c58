import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../../hooks/prompts';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;
  const { title, text, action, destructive, answer } = question;
  return (
    <Sheet padded title={title} onClose={() => answer(false)}>
      {text ? <Text color="quiet">{text}</Text> : null}
      <Button
        title={action}
        kind={destructive ? 'danger' : 'fill'}
        onPress={() => answer(true)}
      />
      <Button
        title={t('common.cancel')}
        kind="quiet"
        onPress={() => answer(false)}
      />
    </Sheet>
  );
}
