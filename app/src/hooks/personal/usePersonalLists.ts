import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { useKeptCardPhotos } from '../wallet/useKeptCardPhotos';

/**
 * Keeps two lists fresh while their tabs are unopened: the cards, to be on the
 * device at a till, and reservations of wishes that are gone, whose count it answers.
 */
export function usePersonalLists(): number {
  const { data: wallet, fulfilledTimeStamp } = cardsApi.useListCardsQuery();
  useKeptCardPhotos(wallet?.cards, fulfilledTimeStamp);
  return wishesApi.useListFriendsWishesQuery(undefined, {
    selectFromResult: ({ data }) => ({ lost: data?.lost.length ?? 0 }),
  }).lost;
}
