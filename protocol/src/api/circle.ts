import * as v from 'valibot';
import { ById, ByUserId, Count, Id, idList, nameText } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { DisplayName, Person } from './accounts';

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

export const ContactGroupName = nameText(LIMITS.contactGroupName);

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
    summary: 'The Circle and its groups',
    response: v.object({
      contacts: v.array(Contact),
      groups: v.array(ContactGroup),
    }),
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
  createContactGroup: {
    method: 'POST',
    path: '/contact-groups',
    summary: 'Create a contact group',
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
