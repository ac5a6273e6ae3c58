import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Saving } from '../../hooks/personal/useSave';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/Field';

interface Props extends Saving {
  disabled?: boolean;
}

export function SaveButton({
  save,
  invalid,
  error,
  ...button
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {invalid ? (
        <ErrorLine>{t('common.checkFields')}</ErrorLine>
      ) : (
        <ErrorLine of={error} />
      )}
      <Button {...button} title={t('common.save')} onPress={save} />
    </>
  );
}
