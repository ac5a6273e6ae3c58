import type { Wish } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WishFormState } from '../../hooks/wishes/useWishForm';
import { ContactPicker } from '../circle/ContactPicker';
import { Choices } from '../personal/Choices';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Sheet } from '../ui/Sheet';
import { AudienceNote } from './AudienceNote';

export function VisibilityFields({
  control,
}: Pick<WishFormState, 'control'>): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const visibility = useController({ control, name: 'visibility' }).field;
  const viewers = useController({ control, name: 'visibleTo' }).field;
  const chosen = viewers.value ?? [];
  const close = (): void => setPicking(false);
  return (
    <>
      <Choices<Wish['visibility']>
        label={t('wishes.visibility')}
        options={['circle', 'selected']}
        titleOf={option => t(`wishes.${option}`)}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      {visibility.value === 'selected' && (
        <>
          <Button
            kind="outline"
            title={t('wishes.choose')}
            onPress={() => setPicking(true)}
          />
          <AudienceNote visibility="selected" visibleTo={chosen} />
        </>
      )}
      {picking && (
        <Sheet tall title={t('wishes.choose')} onClose={close}>
          <ContactPicker chosen={chosen} onChange={viewers.onChange} />
          <Footer>
            <Button title={t('common.done')} onPress={close} />
          </Footer>
        </Sheet>
      )}
    </>
  );
}
