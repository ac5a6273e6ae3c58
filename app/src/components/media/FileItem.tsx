import type { Attachment } from '@kith/protocol';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useFileActions } from '../../hooks/media/useFileActions';
import { originalOf } from '../../services/media/renditions';
import { type Glyph, Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { Touch } from '../ui/Touch';
import { FileLabel } from './FileLabel';
import { ProgressRing } from './ProgressRing';

/** A browser needs none, since there to open a file is to save it. */
export function SaveButton({
  name,
  own,
  onPress,
}: {
  name: string;
  own?: boolean;
  onPress(): void;
}): ReactElement | null {
  const t = useTranslate();
  if (Platform.OS === 'web') return null;
  return (
    <IconButton
      icon={Download}
      color={own ? 'onFill' : 'pink'}
      label={t('media.saveFile', { name })}
      onPress={onPress}
    />
  );
}

export interface FileProps {
  icon?: Glyph;
  item: Attachment;
  messageId: string;
  own?: boolean;
  onLongPress?: () => void;
}

/** A file in a bubble. Key it by its file, since it follows a download. */
export function FileItem({
  item,
  messageId,
  icon,
  own,
  onLongPress,
}: FileProps): ReactElement {
  const { run, progress } = useFileActions();
  const name = item.fileName;
  const file = originalOf(item, messageId);
  const ink = own ? 'onFill' : 'pink';
  return (
    <PlainView style={styles.row}>
      <Touch
        style={styles.file}
        onPress={() => run('open', file)}
        onLongPress={onLongPress}
      >
        <FileLabel
          icon={icon}
          name={name}
          bytes={item.sizeBytes}
          own={own}
          progress={progress}
        />
        {Platform.OS === 'web' && (
          <ProgressRing size={30} fraction={progress ?? 0} color={ink}>
            <Icon of={Download} size={15} color={ink} />
          </ProgressRing>
        )}
      </Touch>
      <SaveButton name={name} own={own} onPress={() => run('save', file)} />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
