import type { Person } from '@kith/protocol';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useBlocking } from '../../hooks/circle/useBlocking';
import { useShownName } from '../../hooks/circle/useShownName';
import { toast } from '../../hooks/prompts';
import { useAttempt } from '../../hooks/useAttempt';
import { useListBlocksQuery } from '../../redux/features/circle/circleApi';

function BlockedRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { unblock } = useBlocking();
  const { run, busy } = useAttempt();
  const name = useShownName(person.id, person);
  const undo = (): unknown =>
    run(async () => {
      if (await unblock(person.id)) toast(t('settings.blocked.done', { name }));
    });
  return (
    <Row
      leading={
        <Avatar id={person.id} name={name} url={person.avatarUrl} size={32} />
      }
      title={name}
      actions={
        <Button
          small
          kind="outline"
          title={t('settings.blocked.unblock')}
          label={t('settings.blocked.unblockName', { name })}
          busy={busy}
          onPress={undo}
        />
      }
    />
  );
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen canvas title={t('settings.blocked.title')}>
      <Loaded query={useListBlocksQuery()}>
        {({ people }) =>
          people.length === 0 ? (
            <Empty
              icon={ShieldCheck}
              title={t('settings.blocked.none')}
              text={t('settings.blocked.noneText')}
            />
          ) : (
            <Column>
              <Section
                title={t('settings.blocked.count', { count: people.length })}
              >
                {people.map(person => (
                  <BlockedRow key={person.id} person={person} />
                ))}
              </Section>
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}
