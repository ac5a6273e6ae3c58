import Music from 'lucide-react-native/icons/music';
import type { ReactElement, ReactNode } from 'react';
import { originalOf } from '../../services/media/renditions';
import { FileItem, type FileProps } from './FileItem';
import { VoicePlayer } from './VoicePlayer';

/** A file that can also be played where it stands. */
export function AudioItem({
  stamp,
  ...props
}: FileProps & { stamp: ReactNode }): ReactElement {
  const { item, messageId, own, onLongPress } = props;
  return (
    <>
      <FileItem {...props} icon={Music} />
      <VoicePlayer
        uri={originalOf(item, messageId)}
        note={item}
        name={item.fileName}
        own={own}
        stamp={stamp}
        onLongPress={onLongPress}
      />
    </>
  );
}
