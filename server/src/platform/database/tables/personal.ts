import type { CardType, CodeFormat, Wish } from '@kith/protocol';
import type { Flag } from './define';

export interface OwnedRow {
  id: string;
  owner_id: string;
  /** The device's key for the call that made the row, by which a retry finds it. */
  client_id: string | null;
  /** Rises with each row of an owner, which the clock may not. */
  sort_order: number;
  created_at: number;
}

/** Wishes, goals and cards. Decimals are text, and dates YYYY-MM-DD. */
export interface PersonalTables {
  wishes: OwnedRow & {
    title: string;
    note: string | null;
    link: string | null;
    price_estimate: string | null;
    currency: string | null;
    photo_id: string | null;
    visibility: Wish['visibility'];
    fulfilled_at: number | null;
  };
  wish_viewers: { wish_id: string; user_id: string };
  /** Outlives a wish that its owner deletes or marks fulfilled, so that its reserver can be told. */
  wish_reservations: {
    wish_id: string;
    user_id: string;
    owner_id: string;
    title: string;
  };
  goals: OwnedRow & {
    title: string;
    target: string;
    unit: string;
    /** The sum of its entries. */
    total: string;
    deadline: string;
    time_zone: string;
    created_on: string;
    /** JSON. */
    steps: string;
    abandoned: Flag;
    completed_at: number | null;
  };
  goal_entries: OwnedRow & {
    goal_id: string;
    amount: string;
    /** Null for the day of `created_at`. */
    date: string | null;
    note: string | null;
  };
  cards: OwnedRow & {
    name: string;
    issuer: string;
    type: CardType;
    last4: string | null;
    code: string | null;
    code_format: CodeFormat;
    colour: string;
    photo_id: string | null;
    favourite: Flag;
  };
}
