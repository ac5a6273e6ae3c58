import { LIMITS } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Caption } from '../../hooks/conversation/useComposer';
import type { Attaching } from '../../hooks/media/useAttaching';
import { useAttempt } from '../../hooks/useAttempt';
import { errorText } from '../../i18n/errorText';
import { Button } from '../ui/Button';
import { FieldError, Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PickList } from './PickList';
import { SourceGrid } from './SourceGrid';

interface Props {
  attaching: Attaching;
  /** It is the chat's draft, so closing the sheet loses none of it. */
  caption: Caption;
}

/** Where to pick from, then what was picked. It is one sheet, as iOS opens no picker over one that is closing. */
export function AttachmentSheet({ attaching, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const { picks, problem, pick, remove, close } = attaching;
  const { run, busy, error } = useAttempt();
  const [adding, setAdding] = useState(false);
  const count = picks.length;
  const send = (): unknown =>
    run(() => attaching.send(caption.message()).then(caption.clear));

  if (count === 0 || adding) {
    return (
      <Sheet
        padded
        title={t('media.attach')}
        onClose={count > 0 ? () => setAdding(false) : close}
      >
        <SourceGrid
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
        count < LIMITS.attachmentsPerMessage && (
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
      <FieldError>{problem}</FieldError>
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
      <Button title={t('media.send')} busy={busy} onPress={send} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picks: { maxHeight: 260 },
});
