import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  currencyOf,
  regionOf,
  type Wish,
  type WishFields,
  wishSchema,
} from '@kith/protocol';
import currencies from 'country-to-currency';
import { useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import type { InferInput } from 'valibot';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { decimalMark, editableDecimal } from '../../utils/decimals';
import { withEdits } from '../../utils/withEdits';
import { type Saving, useSaveAndLeave } from '../personal/useSave';
import { useAppSelector } from '../redux';
import { useChanges } from '../useChanges';

type Typed = InferInput<ReturnType<typeof wishSchema>>;

export type WishFormState = UseFormReturn<Typed, unknown, WishFields>;

function currencyAt(phone: string): string {
  const byRegion: Partial<Record<string, string>> = currencies;
  return byRegion[regionOf(phone) ?? ''] ?? 'EUR';
}

const resolverFor =
  (own: string, implied: string): Resolver<Typed, unknown, WishFields> =>
  (typed, ...rest) => {
    const priced = String(typed.priceEstimate ?? '').trim() !== '';
    const currency =
      currencyOf(typed.currency ?? '', own) || (priced ? implied : '');
    return valibotResolver(wishSchema(decimalMark()))(
      { ...typed, currency },
      ...rest,
    );
  };

/** Also answers the currency that a price takes when none is typed. */
export function useWishForm(wish?: Wish): [WishFormState, Saving, string] {
  const [create] = wishesApi.useCreateWishMutation();
  const [update] = wishesApi.useUpdateWishMutation();
  const [opened] = useState(wish);
  const own = currencyAt(useAppSelector(selectUser)?.phone ?? '');
  // A price that was saved without one stays so.
  const implied = opened?.priceEstimate && !opened.currency ? '' : own;
  const form = useForm({
    resolver: resolverFor(own, implied),
    defaultValues: {
      title: wish?.title ?? '',
      note: wish?.note ?? '',
      link: wish?.link ?? '',
      priceEstimate: editableDecimal(wish?.priceEstimate),
      currency: wish?.currency ?? '',
      photoId: wish?.photoId ?? null,
      visibility: wish?.visibility ?? 'circle',
      visibleTo: wish?.visibleTo ?? [],
    },
  });
  const changesIn = useChanges(form);
  const saving = useSaveAndLeave(form, (values, clientId) => {
    if (!wish) return create({ body: { ...values, clientId } });
    const body = changesIn(values, [
      ['priceEstimate', 'currency'],
      ['visibility', 'visibleTo'],
    ]);
    const from = opened?.visibleTo ?? [];
    body.visibleTo &&= withEdits(wish.visibleTo, { from, to: body.visibleTo });
    return update({ params: { id: wish.id }, body });
  });
  return [form, saving, implied];
}
