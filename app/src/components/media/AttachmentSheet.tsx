import { LIMITS } from '@kith/protocol';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Attaching, Source } from '../../hooks/media/useAttaching';
import { useAttempt } from '../../hooks/useAttempt';
import { errorText } from '../../i18n/errorText';
import { hasCamera } from '../../services/device/pickers';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { FieldError, Field } from '../ui/Field';
import type { Glyph } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { PickList } from './PickList';

const SOURCES: Partial<Record<Source, Glyph>> = {
  photos: ImageIcon,
  videos: Film,
  files: FileText,
  ...(hasCamera && { camera: Camera, film: Video }),
};

interface Props {
  attaching: Attaching;
  caption: string;
  onCaptionChange(caption: string): void;
  onSend(): Promise<void>;
  onClose(): void;
}

/** Where to pick from, then what was picked. It is one sheet, as iOS opens no picker over one that is closing. */
export function AttachmentSheet({
  attaching,
  caption,
  onCaptionChange,
  onSend,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { picks, problem, pick, remove } = attaching;
  const { run, busy, error } = useAttempt();
  const [adding, setAdding] = useState(false);
  const count = picks.length;

  if (count === 0 || adding) {
    return (
      <Sheet
        title={t('media.attach')}
        onClose={count > 0 ? () => setAdding(false) : onClose}
      >
        {(Object.entries(SOURCES) as [Source, Glyph][]).map(
          ([source, icon]) => (
            <Row
              key={source}
              icon={icon}
              title={t(`media.sources.${source}`)}
              note={source === 'files' && t('media.filesStayWhole')}
              onPress={() => pick(source).then(() => setAdding(false))}
            />
          ),
        )}
        {problem ? (
          <View style={styles.problem}>
            <FieldError>{problem}</FieldError>
          </View>
        ) : null}
      </Sheet>
    );
  }
  return (
    <Sheet
      padded
      title={t('media.chosen', { count })}
      onClose={onClose}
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
        value={caption}
        onChangeText={onCaptionChange}
        // A field of one line would drop the line breaks of text begun in the composer.
        multiline={caption.includes('\n')}
        returnKeyType="send"
        onSubmitEditing={() => run(onSend)}
        error={error ? errorText(error) : undefined}
      />
      <Button title={t('media.send')} busy={busy} onPress={() => run(onSend)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.xl, paddingBottom: space.md },
  picks: { maxHeight: 260 },
});
