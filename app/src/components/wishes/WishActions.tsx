import type { Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/chats/succeeds';
import { confirm } from '../../hooks/prompts';
import { useIsMine } from '../../hooks/wishes/useIsMine';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { Button } from '../ui/Button';
import { HintButton } from './HintButton';

interface Props {
  wish: Wish;
  small?: boolean;
}

/** What this user can do with a wish in its present state. */
export function WishActions({ wish, small }: Props): ReactElement | null {
  const { t } = useTranslation();
  const mine = useIsMine(wish);
  const [reserve, reserving] = wishesApi.useReserveWishMutation();
  const [cancel, cancelling] = wishesApi.useCancelReservationMutation();
  const [fulfil, fulfilling] = wishesApi.useFulfilWishMutation();
  const call = { params: { id: wish.id } };

  async function markFulfilled(): Promise<void> {
    const sure = await confirm({
      title: t('wishes.fulfilTitle', { title: wish.title }),
      text: t('wishes.fulfilText'),
      action: t('wishes.fulfil'),
    });
    if (sure) await succeeds(fulfil(call));
  }

  if (wish.state === 'fulfilled') return null;
  if (!mine && !wish.reservedByMe) {
    return wish.state === 'open' ? (
      <Button
        small={small}
        title={t('wishes.reserve')}
        busy={reserving.isLoading}
        onPress={() => succeeds(reserve(call))}
      />
    ) : null;
  }
  return (
    <>
      {mine && <HintButton wish={wish} small={small} />}
      <Button
        small={small}
        kind={mine ? 'link' : 'fill'}
        title={t('wishes.fulfil')}
        busy={fulfilling.isLoading}
        onPress={markFulfilled}
      />
      {!mine && (
        <Button
          small={small}
          kind="outline"
          title={t('wishes.cancel')}
          busy={cancelling.isLoading}
          onPress={() => succeeds(cancel(call))}
        />
      )}
    </>
  );
}
