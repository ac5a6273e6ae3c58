import { DisplayName } from '@kith/protocol';
import * as v from 'valibot';

/** A display name, or nothing. */
export const OptionalName = v.lazy(text =>
  String(text).trim() ? DisplayName : v.pipe(v.string(), v.trim()),
);
