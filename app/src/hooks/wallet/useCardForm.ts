import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type Card,
  CardDraft,
  erasedBy,
  holdsPaymentCard,
} from '@kith/protocol';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import type { InferInput } from 'valibot';
import { i18n } from '../../i18n';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { leastUsedColour } from '../../utils/wallet/colours';
import { type Saving, useSaveAndLeave } from '../personal/useSave';
import { confirm } from '../prompts';
import { useChanges } from '../useChanges';
import { useServerHasLevel } from '../useServerHasLevel';

type Typed = InferInput<typeof CardDraft>;

export type CardFormState = UseFormReturn<Typed, unknown, CardDraft>;

/**
 * Fields that the chosen type hides keep their text, in case it is changed back,
 * but are never saved. A code like a payment card's is asked about on saving.
 */
const resolver: Resolver<Typed, unknown, CardDraft> = (typed, ...rest) =>
  valibotResolver(CardDraft)(
    { ...typed, ...erasedBy(typed.type), notPaymentCard: true },
    ...rest,
  );

const confirmNoPaymentCard = (): Promise<boolean> =>
  confirm({
    icon: CreditCard,
    title: i18n.t('wallet.paymentTitle'),
    text: i18n.t('wallet.paymentText'),
    action: i18n.t('wallet.notPayment'),
  });

export function useCardForm(card?: Card): [CardFormState, Saving] {
  const [create] = cardsApi.useCreateCardMutation();
  const [update] = cardsApi.useUpdateCardMutation();
  const others = cardsApi.useListCardsQuery().data?.cards ?? [];
  const takesDoubtful = useServerHasLevel(2);
  const form = useForm({
    resolver,
    defaultValues: {
      name: card?.name ?? '',
      issuer: card?.issuer ?? '',
      type: card?.type ?? 'loyalty',
      last4: card?.last4 ?? '',
      code: card?.code ?? '',
      codeFormat: card?.code ? card.codeFormat : 'ean13',
      colour: card?.colour ?? leastUsedColour(others),
      photoId: card?.photoId ?? null,
      favourite: card?.favourite ?? false,
    },
  });
  const changesIn = useChanges(form);
  const saving = useSaveAndLeave(form, async (values, clientId) => {
    const { code } = values;
    const doubtful =
      code !== null && code !== card?.code && holdsPaymentCard(code);
    if (doubtful && !(takesDoubtful && (await confirmNoPaymentCard()))) {
      form.setError('code', { message: 'invalid.paymentCard' });
      return null;
    }
    if (!card) return create({ body: { ...values, clientId } });
    const body = changesIn(values, [['code', 'codeFormat', 'notPaymentCard']]);
    return update({ params: { id: card.id }, body });
  });
  return [form, saving];
}
