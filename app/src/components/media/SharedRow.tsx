import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedEntry } from '../../hooks/media/useShared';
import { toastError } from '../../hooks/prompts';
import { formatDate } from '../../i18n/format';
import { openLink } from '../../services/device/links';
import { space } from '../../theme';
import { IconButton, IconDisc } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { FileItem } from './FileItem';

/** A file or a link, with the way back to its message. */
export function SharedRow({ entry }: { entry: SharedEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chatId, seq, createdAt } = entry.message;
  const showInChat = (
    <IconButton
      icon={MessageCircle}
      size={20}
      color="quiet"
      label={t('media.shared.showInChat')}
      onPress={() =>
        navigation.navigate('Conversation', { chatId, seq }, { pop: true })
      }
    />
  );
  if (entry.item) {
    return (
      <View style={styles.file}>
        <FileItem key={entry.key} item={entry.item}>
          {showInChat}
        </FileItem>
      </View>
    );
  }
  return (
    <Row
      role="link"
      title={entry.href}
      note={formatDate(createdAt)}
      leading={<IconDisc icon={Link} disc="blush" color="pink" />}
      actions={showInChat}
      onPress={() => openLink(entry.href).catch(toastError)}
    />
  );
}

const styles = StyleSheet.create({
  file: {
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
});
