import { type Card, CARD_TYPES, type CardType } from '@kith/protocol';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/redux';
import { useCardForm } from '../../hooks/wallet/useCardForm';
import { discardUpload } from '../../redux/features/media/mediaThunks';
import { Choices } from '../personal/Choices';
import { FormPhoto } from '../personal/FormPhoto';
import { SaveButton } from '../personal/SaveButton';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Section } from '../ui/Section';
import { CodeFields } from './CodeFields';
import { ColourChoices } from './ColourChoices';

export function CardForm({ card }: { card?: Card }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [form, saving] = useCardForm(card);
  const [uploading, setUploading] = useState(false);
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const colour = useController({ control, name: 'colour' }).field;
  const favourite = useController({ control, name: 'favourite' }).field;
  const bank = type.value === 'bank';
  function setType(next: CardType): void {
    type.onChange(next);
    const picked = form.getValues('photoId');
    if (next !== 'bank' || !picked || picked === card?.photoId) return;
    // A photo is uploaded as soon as it is picked, and may show the number.
    dispatch(discardUpload(picked));
    form.setValue('photoId', card?.photoId ?? null);
  }
  return (
    <FormScreen title={t(card ? 'wallet.edit' : 'wallet.add')}>
      <FormField control={control} name="name" label={t('wallet.name')} />
      <FormField control={control} name="issuer" label={t('wallet.issuer')} />
      <Choices
        label={t('wallet.type')}
        options={CARD_TYPES}
        titleOf={option => t(`wallet.types.${option}`)}
        value={type.value}
        onChange={setType}
      />
      {bank ? (
        <FormField
          control={control}
          name="last4"
          label={t('wallet.last4')}
          hint={t(
            card?.code || card?.photoId
              ? 'wallet.bankErases'
              : 'wallet.bankText',
          )}
          inputMode="numeric"
          autoComplete="off"
        />
      ) : (
        <>
          <CodeFields form={form} />
          <FormPhoto
            control={control}
            shape="card"
            label={t('wallet.photo')}
            onBusyChange={setUploading}
          />
        </>
      )}
      <ColourChoices value={colour.value} onChange={colour.onChange} />
      <Section flush>
        <ChoiceRow
          icon={Star}
          tint="amber"
          role="switch"
          title={t('wallet.favourite')}
          checked={Boolean(favourite.value)}
          onPress={() => favourite.onChange(!favourite.value)}
        />
      </Section>
      <SaveButton {...saving} disabled={uploading && !bank} />
    </FormScreen>
  );
}
