import * as v from 'valibot';
import {
  ById,
  Count,
  freeText,
  Id,
  idList,
  lineText,
  nameText,
} from '../fields';
import type { RouteTable } from '../route';
import {
  CODE_FORMATS,
  codeIssueTexts,
  codeProblem,
  tidyCode,
} from '../rules/barcodes';
import { holdsBankSecret, holdsPaymentCard } from '../rules/paymentCards';
import { withPlainDigits } from '../rules/phone';
import { LIST_LIMITS, RetryKey } from './lists';

export const cardErrors = {
  too_many_cards: [409, 'You can have up to 5,000 cards'],
} as const;

export const cardIssueTexts = {
  ...codeIssueTexts,
  'invalid.paymentCard':
    'This looks like a full payment card number, which Kith never stores',
  'invalid.bankSecret':
    'This could be a card number, an expiry date or a security code, which Kith never stores',
  'invalid.last4': 'Enter exactly the last 4 digits',
  'invalid.bankOnly': 'Only a bank card has this',
  'invalid.notForBank': 'A bank card takes no code and no photo',
  'invalid.colour': 'A colour is written like #CC3E70',
} as const;

export const CARD_TYPES = ['loyalty', 'discount', 'bank', 'other'] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const DEFAULT_CARD_COLOUR = '#CC3E70';

export const Card = v.object({
  id: Id,
  ownerId: Id,
  name: v.string(),
  issuer: v.string(),
  type: v.picklist(CARD_TYPES),
  last4: v.nullable(v.string()),
  code: v.nullable(v.string()),
  codeFormat: v.picklist(CODE_FORMATS),
  colour: v.string(),
  photoId: v.nullable(Id),
  photoUrl: v.nullable(v.string()),
  favourite: v.boolean(),
  sortOrder: Count,
});
export type Card = v.InferOutput<typeof Card>;

const cardText = (text: v.GenericSchema<string>): v.GenericSchema<string> =>
  v.pipe(
    text,
    v.check(typed => !holdsPaymentCard(typed), 'invalid.paymentCard'),
  );

const CardFields = v.object({
  name: cardText(nameText(LIST_LIMITS.cardName)),
  issuer: v.optional(cardText(lineText(LIST_LIMITS.cardName))),
  type: Card.entries.type,
  last4: v.nullish(
    v.pipe(
      cardText(freeText(LIST_LIMITS.cardName)),
      v.transform(withPlainDigits),
    ),
  ),
  code: v.nullish(freeText(LIST_LIMITS.cardCode)),
  /** The owner's word that a code which looks like a payment card's number is none. */
  notPaymentCard: v.optional(v.boolean()),
  codeFormat: v.nullish(Card.entries.codeFormat),
  colour: v.optional(
    v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/, 'invalid.colour')),
  ),
  photoId: v.nullish(Id),
  favourite: v.optional(v.boolean()),
});
type CardFields = v.InferOutput<typeof CardFields>;

type Problems = Partial<
  Record<keyof CardFields, keyof typeof cardIssueTexts | null>
>;

function problemOfCode({ code, codeFormat, notPaymentCard }: CardFields) {
  if (!code) return null;
  if (!notPaymentCard && holdsPaymentCard(code)) return 'invalid.paymentCard';
  return codeProblem(code, codeFormat ?? 'text');
}

const secretIn = (text = '') =>
  holdsBankSecret(text) ? 'invalid.bankSecret' : null;

function problemsOf(card: CardFields): Problems {
  const { last4, code, photoId } = card;
  if (card.type !== 'bank') {
    return {
      last4: last4 ? 'invalid.bankOnly' : null,
      code: problemOfCode(card),
    };
  }
  return {
    name: secretIn(card.name),
    issuer: secretIn(card.issuer),
    last4: /^\d{4}$/.test(last4 ?? '') ? null : 'invalid.last4',
    code: code ? 'invalid.notForBank' : null,
    photoId: photoId ? 'invalid.notForBank' : null,
  };
}

/** The rules of a whole card. */
export const CardDraft = v.pipe(
  v.object({ ...CardFields.entries, ...RetryKey }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    for (const [key, message] of Object.entries(problemsOf(input))) {
      if (!message) continue;
      const place = { type: 'object', origin: 'value', input, key } as const;
      addIssue({ message, path: [{ ...place, value: undefined }] });
    }
  }),
  v.transform(card => ({
    ...card,
    last4: card.last4 || null,
    code: card.code ? tidyCode(card.code, card.codeFormat ?? 'text') : null,
  })),
);
export type CardDraft = v.InferOutput<typeof CardDraft>;

/** What a card loses when it takes this type: a code or a photo would show a bank card's number. */
export const erasedBy = (
  type: CardType,
): { code: null; photoId: null } | { last4: null } =>
  type === 'bank' ? { code: null, photoId: null } : { last4: null };

export const cardRoutes = {
  createCard: {
    method: 'POST',
    path: '/cards',
    summary:
      'Add a card. A bank card takes last4, and no code or photo. A code that looks like a payment card needs notPaymentCard',
    body: CardDraft,
    response: Card,
  },
  listCards: {
    method: 'GET',
    path: '/cards',
    summary: "The caller's cards, favourites first",
    response: v.object({ cards: v.array(Card) }),
  },
  orderCards: {
    method: 'PUT',
    path: '/cards/order',
    summary: 'Put these cards in this order, in the places that they now hold',
    body: v.object({ ids: idList(LIST_LIMITS.cards) }),
  },
  updateCard: {
    method: 'PATCH',
    path: '/cards/:id',
    summary: 'Change a card. Making it a bank card erases its code and photo',
    params: ById,
    body: v.partial(CardFields),
    response: Card,
  },
  deleteCard: {
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Delete a card',
    params: ById,
  },
} as const satisfies RouteTable;
