import { keptAnswer } from '../../redux/features/cache/keptAnswer';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { useAppSelector } from '../redux';
import { useKeptCardPhotos } from '../wallet/useKeptCardPhotos';

/**
 * Keeps two lists fresh while their tabs are unopened: the cards, to be on the
 * device at a till, and friends' wishes, for the tab's count of lost reservations.
 */
export function usePersonalLists(): void {
  const { data: wallet, fulfilledTimeStamp } = cardsApi.useListCardsQuery();
  useKeptCardPhotos(wallet?.cards, fulfilledTimeStamp);
  wishesApi.endpoints.listFriendsWishes.useQuerySubscription();
}

const selectFriendsWishes = keptAnswer(wishesApi.endpoints.listFriendsWishes);

/** How many wishes that the user had reserved are gone. */
export const useLostCount = (): number =>
  useAppSelector(state => selectFriendsWishes(state)?.lost.length ?? 0);
