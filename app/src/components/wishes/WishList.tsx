import type { Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { layout } from '../personal/layout';
import { List } from '../ui/List';
import { WishItem } from './WishItem';
import { WishOwner } from './WishOwner';

/** Wishes, and between them the ids of the people to head them with. */
export function WishList({ rows }: { rows: (string | Wish)[] }): ReactElement {
  return (
    <List
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      contentContainerStyle={layout.list}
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

const styles = StyleSheet.create({
  owner: { marginTop: space.sm, paddingLeft: space.xs },
});
