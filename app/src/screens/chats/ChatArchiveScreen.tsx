import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatList } from '../../components/chats/ChatList';
import { Empty } from '../../components/ui/Empty';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { space } from '../../theme';

export function ChatArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tidying.archive.title')}>
      <ChatList
        filter="archived"
        header={
          <Text variant="preview" color="quiet" style={styles.explain}>
            {t('tidying.archive.explain')}
          </Text>
        }
        empty={
          <Empty
            icon={Archive}
            title={t('tidying.archive.emptyTitle')}
            text={t('tidying.archive.emptyText')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explain: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
