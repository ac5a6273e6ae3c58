import type { Message } from '@kith/protocol';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageLine } from '../../components/chats/MessageLine';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { useSaved } from '../../hooks/saved/useSaved';
import { useCurrentMessages } from '../../hooks/useCurrentMessages';
import { queueSave } from '../../redux/features/outbox/changeThunks';
import { space } from '../../theme';

function SavedRow({ message }: { message: Message }): ReactElement {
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

export function SavedListScreen(): ReactElement {
  const { t } = useTranslation();
  const { saved, query } = useSaved();
  const messages = useCurrentMessages(saved);
  // What was saved offline shows even if the list has never been fetched.
  const currentData = messages.length > 0 ? messages : query.currentData;
  return (
    <Screen title={t('keeping.saved')}>
      <Loaded query={{ ...query, currentData }}>
        {() =>
          messages.length > 0 ? (
            <List
              data={messages}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <SavedRow message={item} />}
            />
          ) : (
            <Empty
              icon={Bookmark}
              title={t('keeping.noneTitle')}
              text={t('keeping.noneText')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
