import type { Message } from '@kith/protocol';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { queueSave } from '../../redux/features/outbox/changeThunks';
import { space } from '../../theme';
import { MessageLine } from '../chats/MessageLine';
import { IconButton } from '../ui/IconButton';

export function SavedRow({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wording = useMessageWording(message);
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <MessageLine message={message}>{wording}</MessageLine>
      </View>
      <IconButton
        filled
        icon={Bookmark}
        color="pink"
        label={t('keeping.unsave')}
        onPress={() => dispatch(queueSave(message.id, false)).catch(toastError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  line: { flex: 1, minWidth: 0 },
});
