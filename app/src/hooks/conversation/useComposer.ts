import { contentProblem, isBlank, type Message } from '@kith/protocol';
import { useEffect } from 'react';
import { type Edit, NO_DRAFT } from '../../redux/features/drafts/draftsSlice';
import {
  notifyTyping,
  returnToDraft,
} from '../../redux/features/drafts/draftThunks';
import {
  editMessage,
  type Outgoing,
  sendMessage,
} from '../../redux/features/outbox/outboxThunks';
import {
  rewrite,
  trimWriting,
  type Writing,
} from '../../utils/conversation/mentions';
import { toastError } from '../prompts';
import { useAppDispatch } from '../redux';
import { confirmDiscard } from '../useKeepEdits';
import { useQuoted } from '../useQuoted';
import { useSteady } from '../useSteady';
import { useDraft } from './useDraft';

/** The draft as the words that go with attachments. */
export interface Caption {
  text: string;
  type(text: string): void;
  message(): Outgoing;
  clear(): void;
}

interface ComposerState {
  writing: Writing;
  caption: Caption;
  quotedMessageId: string | null;
  /** The id of the message being edited. The draft waits meanwhile. */
  edited: string | null;
  tooLong: boolean;
  type(text: string): void;
  write(writing: Writing): void;
  quote(messageId: string): Promise<void>;
  dropQuote(): void;
  edit(message: Message | null): Promise<void>;
  save(): void;
  submit(): void;
}

export function useComposer(chatId: string): ComposerState {
  const dispatch = useAppDispatch();
  const { draft, latest, change, save } = useDraft(chatId);
  const { edit, quotedMessageId } = draft;
  const writing = edit ?? draft;
  const mayDropEdit = async (): Promise<boolean> =>
    !edit || edit.text === edit.original || confirmDiscard();

  function commit(part: Partial<typeof draft>): void {
    change(part);
    save();
  }

  const dropQuote = useSteady(() => commit({ quotedMessageId: null }));
  const quoted = useQuoted(quotedMessageId);
  const quoteGone = quoted === null || Boolean(quoted?.deleted);
  useEffect(() => {
    if (quoteGone) dropQuote();
  }, [quoteGone, dropQuote]);

  function write({ text, mentions }: Writing): void {
    change(edit ? { edit: { ...edit, text, mentions } } : { text, mentions });
  }

  const message = () => ({
    chatId,
    quotedMessageId: latest().quotedMessageId,
    ...trimWriting(latest()),
  });
  const clear = (): void => commit({ ...NO_DRAFT, edit: latest().edit });

  function send(): void {
    const outgoing = message();
    if (contentProblem({ text: outgoing.text })) return;
    dispatch(sendMessage(outgoing)).catch(error => {
      save();
      dispatch(returnToDraft(chatId, outgoing));
      toastError(error);
    });
    clear();
  }

  function saveEdit(done: Edit): void {
    commit({ edit: null });
    const { text, mentions } = trimWriting(done);
    if (text === done.original) return;
    dispatch(editMessage(done.messageId, text, mentions)).catch(error => {
      commit({ edit: done });
      toastError(error);
    });
  }

  return {
    writing,
    caption: {
      text: draft.text,
      type: text => change(rewrite(latest(), text)),
      message,
      clear,
    },
    quotedMessageId,
    edited: edit?.messageId ?? null,
    tooLong:
      contentProblem({ text: writing.text.trim() }) === 'message_too_long',
    write,
    save,
    dropQuote,
    type(text) {
      write(rewrite(latest().edit ?? latest(), text));
      if (!edit && !isBlank(text)) dispatch(notifyTyping(chatId));
    },
    async quote(id) {
      if (await mayDropEdit()) commit({ edit: null, quotedMessageId: id });
    },
    async edit(chosen) {
      if (!(await mayDropEdit())) return;
      const text = chosen?.text ?? '';
      commit({
        edit: chosen && {
          messageId: chosen.id,
          original: text,
          text,
          mentions: chosen.mentions ?? [],
        },
      });
    },
    submit: () => (edit ? saveEdit(edit) : send()),
  };
}
