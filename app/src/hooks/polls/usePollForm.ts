import { isBlank, LIMITS, NewPoll } from '@kith/protocol';
import { useState } from 'react';
import * as v from 'valibot';
import { issueText } from '../../i18n/errorText';

interface PollForm {
  typed: Required<NewPoll>;
  edited: boolean;
  /** Beside the question, and beside each option's field. Shown from the first try on. */
  errors: { question?: string; options: (string | undefined)[] };
  change(fields: Partial<NewPoll>): void;
  typeOption(at: number, text: string): void;
  /** The poll, if it is sound. */
  check(): NewPoll | null;
}

/** Empty options are left out, and there is always one more to fill. */
export function usePollForm(): PollForm {
  const [typed, setTyped] = useState({
    question: '',
    options: ['', ''],
    multiple: false,
  });
  const [tried, setTried] = useState(false);
  const filled = typed.options.flatMap((text, at) =>
    isBlank(text) ? [] : { text, at },
  );
  const result = v.safeParse(NewPoll, {
    ...typed,
    options: filled.map(one => one.text),
  });

  const errors: PollForm['errors'] = { options: [] };
  for (const { path, message } of (tried && result.issues) || []) {
    const [field, index] = path?.map(step => step.key) ?? [];
    if (field === 'question') errors.question ??= issueText(message);
    else {
      const at =
        filled[index as number]?.at ?? typed.options.findIndex(isBlank);
      errors.options[at] ??= issueText(message);
    }
  }

  return {
    typed,
    errors,
    edited: !isBlank(typed.question) || filled.length > 0,
    change: fields => setTyped(now => ({ ...now, ...fields })),
    typeOption: (at, text) =>
      setTyped(now => {
        const options = now.options.map((one, index) =>
          index === at ? text : one,
        );
        const full =
          !options.some(isBlank) && options.length < LIMITS.pollOptions;
        return { ...now, options: full ? [...options, ''] : options };
      }),
    check() {
      setTried(true);
      return result.success ? result.output : null;
    },
  };
}
