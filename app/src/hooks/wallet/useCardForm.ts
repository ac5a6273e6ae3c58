import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type Card,
  CardDraft,
  DEFAULT_CARD_COLOUR,
  erasedBy,
} from '@kith/protocol';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import type { InferInput } from 'valibot';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { type Saving, useSaveAndLeave } from '../personal/useSave';

type Typed = InferInput<typeof CardDraft>;

export type CardFormState = UseFormReturn<Typed, unknown, CardDraft>;

/** Fields that the chosen type hides keep their text, in case it is changed back, but are never saved. */
const resolver: Resolver<Typed, unknown, CardDraft> = (typed, ...rest) =>
  valibotResolver(CardDraft)({ ...typed, ...erasedBy(typed.type) }, ...rest);

export function useCardForm(card?: Card): [CardFormState, Saving] {
  const [create] = cardsApi.useCreateCardMutation();
  const [update] = cardsApi.useUpdateCardMutation();
  const form = useForm({
    resolver,
    defaultValues: {
      name: card?.name ?? '',
      issuer: card?.issuer ?? '',
      type: card?.type ?? 'loyalty',
      last4: card?.last4 ?? '',
      code: card?.code ?? '',
      codeFormat: card?.code ? card.codeFormat : 'ean13',
      colour: card?.colour ?? DEFAULT_CARD_COLOUR,
      photoId: card?.photoId ?? null,
      favourite: card?.favourite ?? false,
    },
  });
  const saving = useSaveAndLeave(form, (body, clientId) =>
    card
      ? update({ params: { id: card.id }, body })
      : create({ body: { ...body, clientId } }),
  );
  return [form, saving];
}
