const PICTURE =
  '\\p{Extended_Pictographic}(?:\\p{Emoji_Modifier}|\\uFE0F|[\\u{E0020}-\\u{E007F}]){0,8}';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const KEYCAP = '[#*0-9]\\uFE0F?\\u20E3';

const ONE_EMOJI = new RegExp(
  `^(?:${FLAG}|${KEYCAP}|${PICTURE}(?:\\u200D${PICTURE}){0,4})$`,
  'u',
);

export const isOneEmoji = (text: string): boolean => ONE_EMOJI.test(text);
