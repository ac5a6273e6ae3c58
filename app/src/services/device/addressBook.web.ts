import type * as Phone from './addressBook';

export const addressBook: typeof Phone.addressBook = {
  access: async () => 'unavailable',
  ask: async () => 'unavailable',
  read: async () => [],
};
