import type { Wish } from '@kith/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { layout, STAY_AT_TOP } from '../personal/layout';
import { WishItem } from './WishItem';
import { WishOwner } from './WishOwner';

/** Wishes, and between them the ids of the people to head them with. */
export function WishList({ rows }: { rows: (string | Wish)[] }): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      contentContainerStyle={layout.list}
      maintainVisibleContentPosition={STAY_AT_TOP}
      // The Hint sheet's taps pass through this list.
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <WishOwner userId={item} style={[layout.item, styles.owner]} />
        ) : (
          <WishItem wish={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ owner: { marginTop: space.xs } });
