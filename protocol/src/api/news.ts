import * as v from 'valibot';
import { Id, Timestamp } from '../fields';
import type { RouteTable } from '../route';

/** What a host did to the user's account, or how a group answered them. */
export const NewsItem = v.object({
  id: Id,
  kind: v.picklist([
    'madeHost',
    'hostLifted',
    'suspensionLifted',
    'signInLink',
    'numberChanged',
    'approved',
    'declined',
  ]),
  /** The host's name or the group's title. Null for what was done in the terminal. */
  from: v.nullable(v.string()),
  createdAt: Timestamp,
});
export type NewsItem = v.InferOutput<typeof NewsItem>;

export const newsRoutes = {
  getNews: {
    method: 'GET',
    path: '/me/news',
    summary:
      'What hosts and groups decided about the caller in the last 30 days, and where they still wait',
    response: v.object({
      news: v.array(NewsItem),
      applications: v.array(v.object({ title: v.string(), code: v.string() })),
    }),
  },
} as const satisfies RouteTable;
