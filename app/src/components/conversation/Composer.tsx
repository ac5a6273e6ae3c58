import { characterCount, isBlank, LIMITS, type Message } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useComposer } from '../../hooks/conversation/useComposer';
import { useLingering } from '../../hooks/conversation/useLingering';
import { useMentionSuggestions } from '../../hooks/conversation/useMentionSuggestions';
import { useAttaching } from '../../hooks/media/useAttaching';
import { useVoiceRecording } from '../../hooks/media/useVoiceRecording';
import { useSteady } from '../../hooks/useSteady';
import { errorText } from '../../i18n/errorText';
import { formatNumber } from '../../i18n/format';
import { space } from '../../theme';
import { AttachmentSheet } from '../media/AttachmentSheet';
import { RecordingBar } from '../media/RecordingBar';
import { Afterwards } from '../ui/Afterwards';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { ComposerInput } from './ComposerInput';
import { ComposerTools } from './ComposerTools';
import { MentionSuggestions } from './MentionSuggestions';
import { ReplyBar } from './ReplyBar';
import { type Purpose, SendButton } from './SendButton';

export interface ComposerHandle {
  quote(message: Message): void;
  edit(message: Message): void;
}

/** It renders with each key, so its buttons get only props that a key leaves alone. */
export const Composer = memo(function Composer({
  chatId,
  ref,
}: {
  chatId: string;
  ref: Ref<ComposerHandle>;
}) {
  const t = useTranslate();
  const input = useRef<TextInput>(null);
  const composer = useComposer(chatId);
  const attaching = useAttaching(chatId);
  const voice = useVoiceRecording(chatId);
  const { writing, quotedMessageId, edited, tooLong } = composer;
  const { text } = writing;
  const [caret, setCaret] = useState({ at: text.length, moved: true });
  // The button stays as it was, or a second tap would record, or send the draft behind an edit.
  const [justDone, setJustDone] = useLingering<Purpose>();

  // A closing sheet hands the focus back, so this waits a frame.
  function focusAt(at = caret.at): void {
    setCaret({ at, moved: true });
    requestAnimationFrame(() => input.current?.focus());
  }

  useImperativeHandle(ref, () => ({
    quote: message => void composer.quote(message.id).then(() => focusAt()),
    edit(message) {
      voice.stop();
      setJustDone(null);
      void composer.edit(message).then(() => focusAt(message.text?.length));
    },
  }));

  const picker = useMentionSuggestions(chatId, writing, caret.at, picked => {
    composer.write(picked);
    focusAt(picked.caret);
  });

  function onText(next: string): void {
    composer.type(next);
    setJustDone(null);
    // A guess, until the selection event that follows.
    setCaret({
      at: Math.max(0, caret.at + next.length - text.length),
      moved: false,
    });
  }

  const insert = useSteady((piece: string) => {
    const at = Math.min(caret.at, text.length);
    onText(text.slice(0, at) + piece + text.slice(at));
    focusAt(at + piece.length);
  });

  const speaking = !edited && (voice.meter ?? voice.note) !== null;
  const purpose: Purpose = edited
    ? 'saveEdit'
    : speaking
      ? 'sendVoice'
      : isBlank(text)
        ? 'record'
        : 'send';

  const act = useSteady(async () => {
    if (justDone) return;
    if (purpose === 'record') return voice.start();
    if (purpose === 'sendVoice') {
      if (!voice.canSend) return;
      setJustDone(purpose);
      // Again, since finishing a long note takes a while.
      await voice.send();
      return setJustDone(purpose);
    }
    input.current?.focus();
    if (tooLong) return;
    composer.submit();
    setJustDone(purpose);
  });

  const closeBar = useSteady(() =>
    edited ? composer.edit(null) : composer.dropQuote(),
  );

  function onKey(key: string): boolean {
    if (picker.press(key)) return true;
    if (key === 'Enter' && purpose !== 'record') void act();
    if (key === 'Escape') closeBar();
    return key === 'Enter';
  }

  const barId = edited ?? quotedMessageId;
  return (
    <>
      {picker.offered.length > 0 && <MentionSuggestions {...picker} />}
      {barId && (
        <ReplyBar
          messageId={barId}
          editing={edited !== null}
          onClose={closeBar}
        />
      )}
      {tooLong && (
        <View style={styles.error}>
          <FieldError>
            {t('conversation.composer.tooLong', {
              reason: errorText({ code: 'message_too_long' }),
              excess: formatNumber(
                characterCount(text.trim()) - LIMITS.messageText,
              ),
            })}
          </FieldError>
        </View>
      )}
      <PlainView style={[styles.row, edited !== null && styles.inset]}>
        {!speaking && !edited && (
          <IconButton
            icon={Plus}
            size={27}
            color="pink"
            label={t('media.attach')}
            onPress={attaching.show}
          />
        )}
        {speaking ? (
          <RecordingBar voice={voice} />
        ) : (
          <ComposerInput
            ref={input}
            text={text}
            invalid={tooLong}
            caret={caret.moved ? caret.at : undefined}
            onText={onText}
            onCaret={at =>
              setCaret(now =>
                now.at === at && !now.moved ? now : { at, moved: false },
              )
            }
            onKey={onKey}
            onBlur={composer.save}
          >
            <Afterwards>
              <ComposerTools
                chatId={chatId}
                quotedMessageId={quotedMessageId}
                writing={purpose !== 'record'}
                onEmoji={insert}
                onPick={attaching.pick}
                onWishSent={composer.dropQuote}
              />
            </Afterwards>
          </ComposerInput>
        )}
        <SendButton
          purpose={justDone ?? purpose}
          waiting={speaking && !voice.canSend}
          disabled={tooLong && !speaking}
          onPress={act}
        />
      </PlainView>
      {attaching.open && (
        <AttachmentSheet
          chatId={chatId}
          attaching={attaching}
          caption={composer.caption}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: 6,
  },
  inset: { paddingLeft: space.md },
  error: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
