import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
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
export const ReplyBar = memo(function ReplyBar({
  messageId,
  editing,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, text, picture } = useExcerpt(messageId);
  const title = editing ? t('conversation.composer.editing') : name;
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        {title ? (
          <Text
            variant="section"
            color="pink"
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
      {picture && (
        <AttachmentThumbnail
          attachment={picture}
          messageId={messageId}
          size={38}
        />
      )}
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
});

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    marginHorizontal: space.md,
    overflow: 'hidden',
    borderRadius: 10,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
  words: { flex: 1, gap: 1, paddingHorizontal: 10, paddingVertical: 6 },
  start: { textAlign: 'left' },
}));
