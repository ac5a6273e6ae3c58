import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/prompts';
import { useShownName } from '../../hooks/circle/useShownName';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Tells a reserver, one wish at a time, that it was deleted, hidden, or marked fulfilled by its owner. Dismissing ends the reservation. */
export function LostNotice(): ReactElement | null {
  const { t } = useTranslation();
  const lost = wishesApi.useListFriendsWishesQuery().data?.lost[0];
  const name = useShownName(lost?.ownerId);
  const [cancel] = wishesApi.useCancelReservationMutation();
  if (!lost) return null;
  return (
    <NoticeStrip
      text={t(lost.fulfilled ? 'wishes.fulfilledByOwner' : 'wishes.lost', {
        title: lost.title,
        name,
      })}
      action={{
        title: t('wishes.dismiss'),
        onPress: () => succeeds(cancel({ params: { id: lost.wishId } })),
      }}
    />
  );
}
