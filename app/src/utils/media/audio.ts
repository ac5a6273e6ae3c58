import type { Attachment } from '@kith/protocol';

const TYPE = /^audio\/(mpeg|mp4|x-m4a|aac|ogg|opus|(x-)?(wav|flac))\b/;
/** Some recorders mark an M4A as they do any MP4, and browsers know no type for Opus. */
const NAME = /\.(m4a|opus)$/i;

export const isAudio = ({ kind, mime, fileName }: Attachment): boolean =>
  kind === 'file' && (TYPE.test(mime) || NAME.test(fileName));
