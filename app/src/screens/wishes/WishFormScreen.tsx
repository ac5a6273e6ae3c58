import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemScreen } from '../../components/personal/ItemScreen';
import { WishForm } from '../../components/wishes/WishForm';
import { useListedWish } from '../../hooks/wishes/useWish';
import type { ScreenProps } from '../../types/routes';

export function WishFormScreen({
  route,
}: ScreenProps<'WishForm'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.wishId;
  const { wish, query } = useListedWish(id);
  if (!id) return <WishForm />;
  return (
    <ItemScreen
      title={t('wishes.edit')}
      goneTitle={t('wishes.unavailable')}
      query={query}
      item={wish ?? undefined}
    >
      {stored => <WishForm wish={stored} />}
    </ItemScreen>
  );
}
