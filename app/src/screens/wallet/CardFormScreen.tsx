import type { ReactElement } from 'react';
import { CardForm } from '../../components/wallet/CardForm';
import { WithCard } from '../../components/wallet/WithCard';
import type { ScreenProps } from '../../types/routes';

export function CardFormScreen({
  route,
}: ScreenProps<'CardForm'>): ReactElement {
  const id = route.params?.cardId;
  if (!id) return <CardForm />;
  return <WithCard id={id}>{card => <CardForm card={card} />}</WithCard>;
}
