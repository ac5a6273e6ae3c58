// Hebrew, Arabic and their neighbours, with their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Sets what a person wrote apart from the sentence around it. A right-to-left
 * name at its start would otherwise turn the whole line round.
 */
export const isolate = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
