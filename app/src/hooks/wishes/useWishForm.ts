import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Wish, type WishFields, wishSchema } from '@kith/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { InferInput } from 'valibot';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { decimalMark, editableDecimal } from '../../utils/decimals';
import { type Saving, useSaveAndLeave } from '../personal/useSave';

type Typed = InferInput<ReturnType<typeof wishSchema>>;

export type WishFormState = UseFormReturn<Typed, unknown, WishFields>;

export function useWishForm(wish?: Wish): [WishFormState, Saving] {
  const [create] = wishesApi.useCreateWishMutation();
  const [update] = wishesApi.useUpdateWishMutation();
  const form = useForm({
    resolver: valibotResolver(wishSchema(decimalMark())),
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
  const saving = useSaveAndLeave(form, (body, clientId) =>
    wish
      ? update({ params: { id: wish.id }, body })
      : create({ body: { ...body, clientId } }),
  );
  return [form, saving];
}
