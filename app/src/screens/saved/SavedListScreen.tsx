import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedRow } from '../../components/saved/SavedRow';
import { Empty } from '../../components/ui/Empty';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useSaved } from '../../hooks/saved/useSaved';
import { useCurrentMessages } from '../../hooks/useCurrentMessages';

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
