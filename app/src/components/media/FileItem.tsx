import type { Attachment } from '@kith/protocol';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useFileActions } from '../../hooks/media/useFileActions';
import { IconButton } from '../ui/IconButton';
import { Touch } from '../ui/Touch';
import { FileLabel } from './FileLabel';

interface Props {
  item: Attachment;
  own?: boolean;
  onLongPress?: () => void;
  /** More buttons. */
  children?: ReactNode;
}

/** A file that opens on a tap. In a browser, to open it is to save it. */
export function FileItem({
  item,
  own,
  onLongPress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { run, progress } = useFileActions();
  const name = item.fileName;
  return (
    <View style={styles.row}>
      <Touch
        style={styles.file}
        onPress={() => run('open', item)}
        onLongPress={onLongPress}
      >
        <FileLabel
          name={name}
          bytes={item.sizeBytes}
          own={own}
          progress={progress}
        />
      </Touch>
      {Platform.OS !== 'web' && (
        <IconButton
          icon={Download}
          color={own ? 'onFill' : 'pink'}
          label={t('media.saveFile', { name })}
          onPress={() => run('save', item)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1 },
});
