import { characterCount, isBlank, LIMITS, type Message } from '@kith/protocol';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {
  memo,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useComposer } from '../../hooks/conversation/useComposer';
import { useMentionSuggestions } from '../../hooks/conversation/useMentionSuggestions';
import { useSteady } from '../../hooks/useSteady';
import { errorText } from '../../i18n/errorText';
import { formatNumber } from '../../i18n/format';
import { space } from '../../theme';
import { RecordingBar } from '../media/RecordingBar';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { ComposerInput } from './ComposerInput';
import { ComposerTools } from './ComposerTools';
import { MentionSuggestions } from './MentionSuggestions';
import { ReplyBar } from './ReplyBar';

export interface ComposerHandle {
  quote(message: Message): void;
  edit(message: Message): void;
}

/** Send stays this long, or a second tap on it would start a recording. */
const SEND_LINGERS_MS = 700;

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
  const { writing, quotedMessageId, edited, tooLong } = composer;
  const { text } = writing;
  const [caret, setCaret] = useState({ at: text.length, moved: true });
  const [unfolded, setUnfolded] = useState(false);
  const [recording, setRecording] = useState(false);
  const [justSent, setJustSent] = useState(false);
  useEffect(() => {
    if (!justSent) return undefined;
    const timer = setTimeout(() => setJustSent(false), SEND_LINGERS_MS);
    return () => clearTimeout(timer);
  }, [justSent]);

  // A closing sheet hands the focus back, so this waits a frame.
  const focus = (): void =>
    void requestAnimationFrame(() => input.current?.focus());
  useImperativeHandle(ref, () => ({
    quote: message => void composer.quote(message.id).then(focus),
    edit: message =>
      void composer.edit(message).then(() => {
        setCaret({ at: message.text?.length ?? 0, moved: true });
        focus();
      }),
  }));

  const picker = useMentionSuggestions(chatId, writing, caret.at, picked => {
    composer.write(picked);
    setCaret({ at: picked.caret, moved: true });
    focus();
  });

  function onText(next: string): void {
    composer.type(next);
    // A guess, until the selection event that follows.
    setCaret({
      at: Math.max(0, caret.at + next.length - text.length),
      moved: false,
    });
    setUnfolded(false);
  }

  const submit = useSteady(() => {
    input.current?.focus();
    if (tooLong) return;
    composer.submit();
    setJustSent(true);
  });

  const closeBar = (): void =>
    void (edited ? composer.edit(null) : composer.dropQuote());

  function onKey(key: string): boolean {
    if (picker.press(key)) return true;
    if (key === 'Enter') submit();
    if (key === 'Escape') closeBar();
    return key === 'Enter';
  }

  const barId = edited ?? quotedMessageId;
  const folded = text !== '' && !unfolded;
  const place = { chatId, quotedMessageId };
  const unfold = useSteady(() => setUnfolded(true));
  const dropQuote = useSteady(composer.dropQuote);
  const readCaption = useSteady(() => (edited ? '' : text));
  const onAttached = useSteady(edited ? dropQuote : composer.caption.clear);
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
      <PlainView style={styles.row}>
        {/* Hidden, they still take what is pasted or dropped. */}
        <PlainView
          style={[
            styles.tools,
            (folded || edited || recording) && styles.hidden,
          ]}
        >
          <ComposerTools
            {...place}
            readCaption={readCaption}
            onAttached={onAttached}
            onWishSent={dropQuote}
          />
        </PlainView>
        {folded && !edited && !recording && (
          <IconButton
            icon={ChevronRight}
            color="pink"
            label={t('conversation.composer.unfold')}
            onPress={unfold}
          />
        )}
        {!recording && (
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
          />
        )}
        {!recording && (edited || justSent || !isBlank(text)) ? (
          <IconButton
            icon={edited ? Check : SendHorizontal}
            disc="fill"
            color="onFill"
            label={t(`conversation.composer.${edited ? 'saveEdit' : 'send'}`)}
            disabled={tooLong}
            onPress={submit}
          />
        ) : (
          <RecordingBar
            {...place}
            onSent={dropQuote}
            onActiveChange={setRecording}
          />
        )}
      </PlainView>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', padding: 6 },
  tools: { flexDirection: 'row' },
  hidden: { display: 'none' },
  error: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
