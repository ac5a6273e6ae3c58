import type { Card } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { ItemScreen } from '../personal/ItemScreen';

interface Props {
  id: string;
  children(card: Card): ReactElement;
}

/** Takes a card from the list, which the device holds even with no network. */
export function WithCard({ id, children }: Props): ReactElement {
  const { t } = useTranslation();
  const query = cardsApi.useListCardsQuery();
  return (
    <ItemScreen
      title={t('wallet.card')}
      goneTitle={t('wallet.gone')}
      query={query}
      item={query.data?.cards.find(card => card.id === id)}
    >
      {children}
    </ItemScreen>
  );
}
