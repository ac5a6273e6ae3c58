import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gone } from '../../components/personal/ItemScreen';
import { OwnerActions } from '../../components/personal/OwnerActions';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { WishDetail } from '../../components/wishes/WishDetail';
import { useIsMine, useListedWish } from '../../hooks/wishes/useWish';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import type { ScreenProps } from '../../types/routes';

export function WishScreen({ route }: ScreenProps<'Wish'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wish, query } = useListedWish(route.params.wishId);
  const [remove] = wishesApi.useDeleteWishMutation();
  const actions = useIsMine(wish) && wish && (
    <OwnerActions
      name={wish.title}
      onEdit={() => navigation.navigate('WishForm', route.params)}
      onDelete={() => remove({ params: { id: wish.id } })}
    />
  );
  return (
    <Screen canvas title={t('wishes.wish')} actions={actions}>
      {wish === null ? (
        <Gone title={t('wishes.unavailable')} />
      ) : (
        <Loaded query={query}>{shown => <WishDetail wish={shown} />}</Loaded>
      )}
    </Screen>
  );
}
