import { recordKey, type Records } from './records';

const QUERY = /^kept\/query ((\w+)\((.*)\))$/;

/** Version 1 has the server's answers among what the user keeps. */
export function toVersion2(records: Records): Records {
  const changes: Records = {};
  for (const [key, data] of Object.entries(records)) {
    const [, id, routeName, input] = QUERY.exec(key) ?? [];
    if (!id) continue;
    if (input === 'undefined' && typeof data === 'object') {
      changes[recordKey('cache', id)] = {
        routeName,
        topics: ['circle', 'wishes', 'goals', 'cards'],
        missed: 1,
        data,
      };
    }
    changes[key] = null;
  }
  return changes;
}
