import { LIMITS } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Caption } from '../../hooks/conversation/useComposer';
import type { Attaching } from '../../hooks/media/useAttaching';
import { useAttempt } from '../../hooks/useAttempt';
import { useSteady } from '../../hooks/useSteady';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { errorText } from '../../i18n/errorText';
import { isTooLarge } from '../../services/media/staging';
import { PICKS_AT_ONCE } from '../../utils/media/picks';
import { Button } from '../ui/Button';
import { FieldError, Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PickList } from './PickList';
import { Preparation } from './Preparation';
import { SourceGrid } from './SourceGrid';

interface Props {
  chatId: string;
  attaching: Attaching;
  /** It is the chat's draft, so closing the sheet loses none of it. */
  caption: Caption;
}

/** Where to pick from, then what was picked. It is one sheet, as iOS opens no picker over one that is closing. */
export function AttachmentSheet({
  chatId,
  attaching,
  caption,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { picks, problem, pick, remove, close } = attaching;
  const { run, busy, error } = useAttempt();
  const [adding, setAdding] = useState(false);
  const count = picks.length;
  const navigation = useNavigation();
  const offersPoll = useServerHasLevel(2) && count === 0;
  const createPoll = (): unknown =>
    close().then(() => navigation.navigate('CreatePoll', { chatId }));
  const messages = Math.ceil(count / LIMITS.attachmentsPerMessage);
  // The caption can still be typed while a video is being prepared.
  const message = useSteady(caption.message);
  const clear = useSteady(caption.clear);
  const send = (): unknown =>
    run(async () => (await attaching.send(message)) && clear());

  if (count === 0 || adding) {
    return (
      <Sheet
        padded
        title={t('media.attach')}
        onClose={count > 0 ? () => setAdding(false) : close}
      >
        <SourceGrid
          onPoll={offersPoll ? createPoll : undefined}
          onPick={source => pick(source).then(() => setAdding(false))}
        />
        <Text variant="caption" color="quiet" center>
          {t('media.filesStayWhole')}
        </Text>
        <FieldError>{problem}</FieldError>
      </Sheet>
    );
  }
  return (
    <Sheet
      padded
      title={t('media.chosen', { count })}
      onClose={close}
      actions={
        count < PICKS_AT_ONCE && (
          <IconButton
            icon={Plus}
            color="pink"
            label={t('media.addMore')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <ScrollView nestedScrollEnabled style={styles.picks}>
        <PickList picks={picks} onRemove={remove} />
      </ScrollView>
      {messages > 1 && (
        <Text variant="caption" color="quiet" center>
          {t('media.inMessages', { messages })}
        </Text>
      )}
      <FieldError>{problem}</FieldError>
      <Preparation picks={picks} onRemove={remove} />
      <Field
        label={t('media.caption')}
        value={caption.text}
        onChangeText={caption.type}
        // A field of one line would drop the line breaks of text begun in the composer.
        multiline={caption.text.includes('\n')}
        returnKeyType="send"
        onSubmitEditing={send}
        error={error ? errorText(error) : undefined}
      />
      <Button
        title={t('media.send')}
        busy={busy}
        disabled={picks.some(isTooLarge)}
        onPress={send}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picks: { maxHeight: 260 },
});
