import type { Attachment, Message } from '@kith/protocol';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useShowMessage } from '../../hooks/chats/useShowMessage';
import { useFileActions } from '../../hooks/media/useFileActions';
import type { SharedEntry } from '../../redux/features/media/sharedEntries';
import { toastError } from '../../hooks/prompts';
import { formatDate } from '../../i18n/format';
import { openLink } from '../../services/device/links';
import { originalOf } from '../../services/media/renditions';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SaveButton } from './FileItem';
import { fileFacts, FileIcon } from './FileLabel';

function ShowInChat({ message }: { message: Message }): ReactElement {
  const t = useTranslate();
  const show = useShowMessage();
  return (
    <IconButton
      icon={MessageCircle}
      size={20}
      color="quiet"
      label={t('media.shared.showInChat')}
      onPress={() => show(message)}
    />
  );
}

function FileRow({
  item,
  message,
}: {
  item: Attachment;
  message: Message;
}): ReactElement {
  const { run, progress } = useFileActions();
  const name = item.fileName;
  const file = originalOf(item, message.id);
  return (
    <Row
      title={name}
      note={fileFacts({ name, bytes: item.sizeBytes, progress })}
      leading={<FileIcon />}
      actions={
        <>
          <SaveButton name={name} onPress={() => run('save', file)} />
          <ShowInChat message={message} />
        </>
      }
      onPress={() => run('open', file)}
    />
  );
}

/** A file or a link, with the way back to its message. */
export function SharedRow({ entry }: { entry: SharedEntry }): ReactElement {
  const { key, item, message } = entry;
  if (item) return <FileRow key={key} item={item} message={message} />;
  return (
    <Row
      role="link"
      title={entry.href}
      note={formatDate(message.createdAt)}
      leading={<FileIcon icon={Link} />}
      actions={<ShowInChat message={message} />}
      onPress={() => openLink(entry.href).catch(toastError)}
    />
  );
}
