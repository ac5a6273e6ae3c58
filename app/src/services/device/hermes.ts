// What mediabunny expects of JavaScript, and Hermes lacks.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { WritableStream } from 'web-streams-polyfill';

Object.assign(globalThis, { TextDecoder, WritableStream });
