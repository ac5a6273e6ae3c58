import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Saving } from '../../hooks/personal/useSave';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';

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
        <FieldError>{t('common.checkFields')}</FieldError>
      ) : (
        <FieldError of={error} />
      )}
      <Button {...button} title={t('common.save')} onPress={save} />
    </>
  );
}
