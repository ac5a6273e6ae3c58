import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../../components/circle/ContactList';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useContacts } from '../../hooks/circle/useContacts';

export function ArchivedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useContacts();
  const archived = query.currentData?.filter(contact => contact.archived) ?? [];
  return (
    <Screen title={t('circle.archived')}>
      <Loaded query={query}>
        {() => (
          <ContactList
            contacts={archived}
            groups={query.groups}
            header={
              <SectionTitle>
                {t('circle.archivedCount', { count: archived.length })}
              </SectionTitle>
            }
            empty={
              <Empty
                icon={Archive}
                title={t('circle.noArchived')}
                text={t('circle.archivedText')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
