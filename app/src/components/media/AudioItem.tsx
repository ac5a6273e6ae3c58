import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { originalOf } from '../../services/media/renditions';
import { FileItem, type FileProps } from './FileItem';
import { VoicePlayer } from './VoicePlayer';

/** A file that can also be played where it stands. */
export function AudioItem(props: FileProps): ReactElement {
  const { item, messageId, own, onLongPress } = props;
  return (
    <>
      <FileItem {...props} icon={Music} />
      <VoicePlayer
        uri={originalOf(item, messageId)}
        note={item}
        name={item.fileName}
        own={own}
        onLongPress={onLongPress}
      />
    </>
  );
}
