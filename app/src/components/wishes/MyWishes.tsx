import type { ReactElement } from 'react';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { fulfilledLast } from '../../utils/wishes/order';
import { Loaded } from '../ui/Loaded';
import { NoWishes } from './NoWishes';
import { WishList } from './WishList';

export function MyWishes({ onAdd }: { onAdd(): void }): ReactElement {
  const query = wishesApi.useListMyWishesQuery();
  return (
    <Loaded query={query}>
      {({ wishes }) =>
        wishes.length ? (
          <WishList rows={fulfilledLast(wishes)} />
        ) : (
          <NoWishes onAdd={onAdd} />
        )
      }
    </Loaded>
  );
}
