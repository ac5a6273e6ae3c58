import * as v from 'valibot';
import { ById, freeText, Id, idList, nameText, Timestamp } from '../fields';
import type { RouteTable } from '../route';
import {
  decimalIssueTexts,
  type DecimalMark,
  decimalOrBlank,
} from '../rules/decimals';
import { currencyOf } from '../rules/currencies';
import { LIST_LIMITS, OptionalNote, RetryKey } from './lists';

export const wishErrors = {
  already_reserved: [409, 'Already reserved'],
  already_fulfilled: [409, 'Already fulfilled'],
  own_wish: [403, 'You cannot reserve your own wish'],
  not_your_reservation: [403, 'You have not reserved this wish'],
  viewer_not_in_circle: [400, 'A wish can be shared only within your Circle'],
  too_many_wishes: [409, 'You can have up to 5,000 wishes'],
} as const;

export const wishIssueTexts = {
  ...decimalIssueTexts,
  'invalid.link': 'A link starts with http:// or https://',
  'invalid.currency': 'Enter 3 letters or a sign, such as EUR or €',
} as const;

const Visibility = v.picklist(['circle', 'selected']);

/** A wish as one person sees it. It never says who else reserved or fulfilled it. */
export const Wish = v.object({
  id: Id,
  ownerId: Id,
  title: v.string(),
  note: v.nullable(v.string()),
  link: v.nullable(v.string()),
  priceEstimate: v.nullable(v.string()),
  currency: v.nullable(v.string()),
  photoId: v.nullable(Id),
  photoUrl: v.nullable(v.string()),
  visibility: Visibility,
  /** Empty for all but the owner. */
  visibleTo: v.array(Id),
  state: v.picklist(['open', 'reserved', 'fulfilled']),
  reservedByMe: v.boolean(),
  fulfilledAt: v.nullable(Timestamp),
  createdAt: Timestamp,
});
export type Wish = v.InferOutput<typeof Wish>;

/** The caller reserved this wish, and it has since been deleted, hidden from them, or marked fulfilled by its owner. */
export const LostReservation = v.object({
  wishId: Id,
  ownerId: Id,
  /** As it was when they reserved it. */
  title: v.string(),
  fulfilled: v.optional(v.literal(true)),
});
export type LostReservation = v.InferOutput<typeof LostReservation>;

const WEB_LINK = /^https?:\/\/[^\s/\\?#]+(?:[/?#]\S*)?$/i;
const BARE_LINK = /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+(?::\d+)?(?:[/?#]|$)/u;

const Link = v.pipe(
  freeText(LIST_LIMITS.link),
  v.transform(text => (BARE_LINK.test(text) ? `https://${text}` : text)),
  v.check(text => !text || WEB_LINK.test(text), 'invalid.link'),
  v.transform(text => text || null),
);

const Currency = v.pipe(
  v.string(),
  v.transform(typed => currencyOf(typed)),
  v.regex(/^([A-Za-z]{3})?$/, 'invalid.currency'),
  v.transform(code => code.toUpperCase() || null),
);

const wishFields = (mark: DecimalMark) => ({
  title: nameText(LIST_LIMITS.title),
  note: OptionalNote,
  link: v.nullish(Link),
  priceEstimate: v.nullish(decimalOrBlank(mark)),
  currency: v.nullish(Currency),
  photoId: v.nullish(Id),
  visibility: Visibility,
  visibleTo: v.nullish(idList(LIST_LIMITS.wishViewers)),
});

const WishFields = v.object(wishFields('.'));
export type WishFields = v.InferOutput<typeof WishFields>;

/** The rules of a wish, for someone who writes decimals with this mark. */
export const wishSchema = (mark: DecimalMark): typeof WishFields =>
  v.object(wishFields(mark));

const Wishes = v.array(Wish);

export const wishRoutes = {
  createWish: {
    method: 'POST',
    path: '/wishes',
    summary: 'Add a wish',
    body: v.object({ ...WishFields.entries, ...RetryKey }),
    response: Wish,
  },
  listMyWishes: {
    method: 'GET',
    path: '/wishes/mine',
    summary: "The caller's wishes, newest first",
    response: v.object({ wishes: Wishes }),
  },
  listFriendsWishes: {
    method: 'GET',
    path: '/wishes/friends',
    summary:
      "Wishes that people in the caller's Circle share with them, others that the caller has reserved, and the caller's reservations of wishes that are gone",
    response: v.object({ wishes: Wishes, lost: v.array(LostReservation) }),
  },
  getWish: {
    method: 'GET',
    path: '/wishes/:id',
    summary: 'One wish, such as that of a card in a chat',
    params: ById,
    response: Wish,
  },
  updateWish: {
    method: 'PATCH',
    path: '/wishes/:id',
    summary: 'For its owner: change a wish',
    params: ById,
    body: v.partial(WishFields),
    response: Wish,
  },
  deleteWish: {
    method: 'DELETE',
    path: '/wishes/:id',
    summary: 'For its owner: delete a wish',
    params: ById,
  },
  reserveWish: {
    method: 'POST',
    path: '/wishes/:id/reserve',
    summary: 'Reserve a wish',
    params: ById,
    response: Wish,
  },
  cancelReservation: {
    method: 'DELETE',
    path: '/wishes/:id/reserve',
    summary: "Cancel the caller's reservation, also of a wish that is gone",
    params: ById,
  },
  fulfilWish: {
    method: 'POST',
    path: '/wishes/:id/fulfil',
    summary: 'For its reserver or its owner: mark a wish fulfilled',
    params: ById,
    response: Wish,
  },
} as const satisfies RouteTable;
