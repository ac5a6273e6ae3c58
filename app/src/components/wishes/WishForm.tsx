import type { Wish } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWishForm } from '../../hooks/wishes/useWishForm';
import { FormPhoto } from '../personal/FormPhoto';
import { SaveButton } from '../personal/SaveButton';
import { FieldPair } from '../ui/FieldPair';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { VisibilityFields } from './VisibilityFields';

export function WishForm({ wish }: { wish?: Wish }): ReactElement {
  const { t } = useTranslation();
  const [{ control }, saving, currency] = useWishForm(wish);
  const [uploading, setUploading] = useState(false);
  return (
    <FormScreen title={t(wish ? 'wishes.edit' : 'wishes.add')}>
      <FormField control={control} name="title" label={t('wishes.title')} />
      <FormField
        control={control}
        name="note"
        label={t('wishes.note')}
        multiline
      />
      <FormField
        control={control}
        name="link"
        label={t('wishes.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldPair short="last">
        <FormField
          control={control}
          name="priceEstimate"
          label={t('wishes.price')}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="currency"
          label={t('wishes.currency')}
          placeholder={currency}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldPair>
      <FormPhoto
        control={control}
        shape="tile"
        label={t('wishes.photo')}
        onBusyChange={setUploading}
      />
      <VisibilityFields control={control} />
      <SaveButton {...saving} disabled={uploading} />
    </FormScreen>
  );
}
