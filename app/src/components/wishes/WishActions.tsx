import type { Wish } from '@kith/protocol';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirm, succeeds } from '../../hooks/prompts';
import { useIsMine } from '../../hooks/wishes/useWish';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { space } from '../../theme';
import { layout } from '../personal/layout';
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
      icon: Gift,
      title: t('wishes.fulfilTitle', { title: wish.title }),
      text: t('wishes.fulfilText'),
      action: t('wishes.fulfil'),
    });
    if (sure) await succeeds(fulfil(call));
  }

  const arrangement = small ? [layout.flow, styles.row] : styles.column;
  if (wish.state === 'fulfilled') return null;
  if (!mine && !wish.reservedByMe) {
    return wish.state === 'open' ? (
      <View style={arrangement}>
        <Button
          small={small}
          title={t('wishes.reserve')}
          busy={reserving.isLoading}
          onPress={() => succeeds(reserve(call))}
        />
      </View>
    ) : null;
  }
  return (
    <View style={arrangement}>
      {mine && <HintButton wish={wish} small={small} />}
      <Button
        small={small}
        kind={mine ? 'quiet' : 'fill'}
        title={t('wishes.fulfil')}
        busy={fulfilling.isLoading}
        onPress={markFulfilled}
      />
      {!mine && (
        <Button
          small={small}
          kind="quiet"
          title={t('wishes.cancel')}
          busy={cancelling.isLoading}
          onPress={() => succeeds(cancel(call))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -6 },
  column: { gap: space.sm },
});
