import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useExcerpt } from '../../hooks/conversation/useExcerpt';
import { space } from '../../theme';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  messageId: string;
  editing: boolean;
  onClose(): void;
}

/** Above the composer: the message being quoted or edited. */
export function ReplyBar({ messageId, editing, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, text, picture } = useExcerpt(messageId);
  const title = editing ? t('conversation.composer.editing') : name;
  return (
    <View style={[styles.bar, editing && styles.editing]}>
      <View style={styles.words}>
        {title ? (
          <Text
            variant="tag"
            color={editing ? 'pink' : 'green'}
            numberOfLines={1}
            style={styles.start}
          >
            {title}
          </Text>
        ) : null}
        <Text
          variant="preview"
          color="quiet"
          numberOfLines={1}
          style={styles.start}
        >
          {text}
        </Text>
      </View>
      {picture && <AttachmentThumbnail attachment={picture} size={38} />}
      <IconButton
        icon={X}
        size={16}
        color="quiet"
        label={t(
          `conversation.composer.${editing ? 'cancelEdit' : 'cancelQuote'}`,
        )}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    marginHorizontal: 10,
    overflow: 'hidden',
    borderRadius: 10,
    borderLeftWidth: 3,
    borderColor: colors.green,
    backgroundColor: colors.raised,
  },
  editing: { borderColor: colors.accent },
  words: { flex: 1, gap: 1, paddingHorizontal: 10, paddingVertical: 6 },
  start: { textAlign: 'left' },
}));
