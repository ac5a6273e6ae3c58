import * as v from 'valibot';
import { freeText, Id } from '../fields';

/** Sizes of wishes, goals and cards, and how many of each a user can have. */
export const LIST_LIMITS = {
  wishes: 5000,
  goals: 5000,
  goalEntries: 50_000,
  cards: 5000,
  title: 100,
  note: 1000,
  link: 2000,
  wishViewers: 5000,
  unit: 20,
  steps: 50,
  cardName: 60,
  cardCode: 500,
} as const;

/** An empty field is no note. */
export const OptionalNote = v.nullish(
  v.pipe(
    freeText(LIST_LIMITS.note),
    v.transform(text => text || null),
  ),
);

/** Sending a new item again with the same `clientId` replaces it, and adds no second one. */
export const RetryKey = { clientId: v.optional(Id) };
