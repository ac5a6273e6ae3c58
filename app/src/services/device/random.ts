// Hermes has no crypto; this adds getRandomValues. Browsers get an empty module.
import 'react-native-get-random-values';
import { bytesToHex } from '@noble/hashes/utils';
import { v7 } from 'uuid';

/** `byteCount` bytes from the system's secure generator, as hex. */
export function randomHex(byteCount: number): string {
  // eslint-disable-next-line no-restricted-globals -- added by the first import
  return bytesToHex(crypto.getRandomValues(new Uint8Array(byteCount)));
}

/** It rises with time, so the server appends to its index of clientIds. It is no secret. */
export const uuid = (): string => v7();
