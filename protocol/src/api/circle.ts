import * as v from 'valibot';
import { ById, ByUserId, Count, Id, idList, nameText } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { DisplayName, Person, Phone } from './accounts';

export const circleErrors = {
  own_number: [400, 'That is your own number'],
  too_many_waiting: [409, 'Up to 1,000 numbers can wait for their owners'],
  contact_group_exists: [409, 'You have a group of that name'],
} as const;

export const circleIssueTexts = {
  'invalid.everyone': 'That name stands for your whole Circle. Choose another',
} as const;

export const Contact = v.object({
  userId: Id,
  phone: v.string(),
  displayName: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  /** A name typed in Kith. Address-book names never leave the device. */
  localName: v.nullable(v.string()),
  groupIds: v.array(Id),
  archived: v.boolean(),
  blocked: v.boolean(),
});
export type Contact = v.InferOutput<typeof Contact>;

export const ContactGroup = v.object({
  id: Id,
  name: v.string(),
  sortOrder: Count,
});
export type ContactGroup = v.InferOutput<typeof ContactGroup>;

/** What the app's languages call the filter that shows everyone. */
const EVERYONE = /^(all|todos)$/i;

export const ContactGroupName = v.pipe(
  nameText(LIMITS.contactGroupName),
  v.check(name => !EVERYONE.test(name), 'invalid.everyone'),
);

/** A typed number that has no account. Whoever signs up with it joins the Circle. */
export const WaitingNumber = v.object({
  id: Id,
  phone: v.string(),
  localName: v.nullable(v.string()),
});
export type WaitingNumber = v.InferOutput<typeof WaitingNumber>;

const Hash = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

export const circleRoutes = {
  matchContacts: {
    method: 'POST',
    path: '/contacts/match',
    summary:
      'Find verified users by the SHA-256 of their E.164 number, and add them to the Circle',
    body: v.object({
      hashes: v.pipe(v.array(Hash), v.maxLength(LIMITS.hashesPerMatch)),
    }),
    response: v.object({
      contacts: v.array(
        v.object({
          userId: Id,
          hash: v.string(),
          displayName: v.nullable(v.string()),
        }),
      ),
    }),
  },
  getCircle: {
    method: 'GET',
    path: '/contacts',
    summary: 'The Circle, its groups, and the numbers that wait to join it',
    response: v.object({
      contacts: v.array(Contact),
      groups: v.array(ContactGroup),
      waiting: v.array(WaitingNumber),
    }),
  },
  addNumber: {
    method: 'POST',
    path: '/contacts',
    summary:
      'Add a number to the Circle, or bring it back from the archive. One with no account waits, and answers no contact',
    body: v.object({ phone: Phone, localName: v.optional(DisplayName) }),
    response: v.object({ contact: v.nullable(Contact) }),
  },
  removeWaitingNumber: {
    method: 'DELETE',
    path: '/waiting-numbers/:id',
    summary: 'Stop waiting for a number',
    params: ById,
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:userId',
    summary: 'Rename, archive or regroup a contact',
    params: ByUserId,
    body: v.object({
      localName: v.optional(v.nullable(DisplayName)),
      archived: v.optional(v.boolean()),
      groupIds: v.optional(idList(LIMITS.contactGroups)),
    }),
    response: Contact,
  },
  removeContact: {
    method: 'DELETE',
    path: '/contacts/:userId',
    summary:
      'Take someone out of the Circle. Neither matching nor sharing in a group brings them back',
    params: ByUserId,
  },
  restoreContact: {
    method: 'PUT',
    path: '/contacts/:userId',
    summary: 'Bring back someone whom the caller removed',
    params: ByUserId,
  },
  createContactGroup: {
    method: 'POST',
    path: '/contact-groups',
    summary: 'Create a contact group, with a name that no other has',
    body: v.object({ name: ContactGroupName }),
    response: ContactGroup,
  },
  updateContactGroup: {
    method: 'PATCH',
    path: '/contact-groups/:id',
    summary: 'Rename a contact group, or set who is in it',
    params: ById,
    body: v.object({
      name: v.optional(ContactGroupName),
      userIds: v.optional(idList(LIMITS.hashesPerMatch)),
    }),
    response: ContactGroup,
  },
  deleteContactGroup: {
    method: 'DELETE',
    path: '/contact-groups/:id',
    summary: 'Delete a contact group; its contacts stay',
    params: ById,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'Blocked people',
    response: v.object({ people: v.array(Person) }),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a person',
    params: ByUserId,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock a person',
    params: ByUserId,
  },
} as const satisfies RouteTable;
