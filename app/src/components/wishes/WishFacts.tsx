import type { Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsMine } from '../../hooks/wishes/useWish';
import { space } from '../../theme';
import { formatPrice } from '../../utils/decimals';
import { layout } from '../personal/layout';
import { Tag } from '../ui/Badge';
import { Text } from '../ui/Text';

function StateTag({ wish }: { wish: Wish }): ReactElement | null {
  const { t } = useTranslation();
  const mine = useIsMine(wish);
  if (wish.state === 'open') return null;
  if (wish.state === 'fulfilled') {
    return <Tag color="green" title={t('wishes.fulfilled')} />;
  }
  if (mine) return <Tag color="amber" title={t('wishes.reserved')} />;
  return wish.reservedByMe ? (
    <Tag title={t('wishes.reservedByYou')} />
  ) : (
    <Tag color="quiet" title={t('wishes.alreadyReserved')} />
  );
}

/** A wish's price and state, on one line. */
export function WishFacts({
  wish,
  large,
}: {
  wish: Wish;
  large?: boolean;
}): ReactElement {
  return (
    <View style={[layout.flow, styles.facts]}>
      {wish.priceEstimate !== null && (
        <Text variant={large ? 'action' : 'preview'} color="quiet">
          {formatPrice(wish.priceEstimate, wish.currency)}
        </Text>
      )}
      <StateTag wish={wish} />
    </View>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: space.xs } });
