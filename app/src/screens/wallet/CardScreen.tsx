import type { ReactElement } from 'react';
import { CardDetail } from '../../components/wallet/CardDetail';
import { WithCard } from '../../components/wallet/WithCard';
import type { ScreenProps } from '../../types/routes';

export const CardScreen = ({ route }: ScreenProps<'Card'>): ReactElement => (
  <WithCard id={route.params.cardId}>
    {card => <CardDetail card={card} />}
  </WithCard>
);
