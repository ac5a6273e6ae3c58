import type { Session } from '@kith/protocol';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '../../components/settings/DeviceRow';
import { Column } from '../../components/ui/Column';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAppDispatch } from '../../hooks/redux';
import { useListSessionsQuery } from '../../redux/features/account/accountApi';
import { reviewedSessions } from '../../redux/features/account/reviewedSessions';

function Devices({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(reviewedSessions.set(sessions.map(session => session.id)));
  }, [dispatch, sessions]);
  const rows = (current: boolean): ReactElement[] =>
    sessions
      .filter(session => session.current === current)
      .map(session => <DeviceRow key={session.id} session={session} />);
  return (
    <Column>
      <Section title={t('settings.devices.current')}>{rows(true)}</Section>
      <Section title={t('settings.devices.others')}>
        {sessions.length > 1 ? (
          rows(false)
        ) : (
          <Row color="quiet" title={t('settings.devices.none')} />
        )}
      </Section>
    </Column>
  );
}

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListSessionsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen canvas title={t('settings.devices.title')}>
      <Loaded query={query}>{data => <Devices {...data} />}</Loaded>
    </Screen>
  );
}
