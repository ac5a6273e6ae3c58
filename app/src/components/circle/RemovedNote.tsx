import type { Person } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnecting } from '../../hooks/circle/useConnecting';
import { useConnections } from '../../hooks/circle/useConnections';
import { useShownName } from '../../hooks/circle/useShownName';
import { NoticeStrip } from '../ui/NoticeStrip';

/** In a chat with someone whom the user removed, and so cannot write to. */
export function RemovedNote({
  person,
}: {
  person: Person;
}): ReactElement | null {
  const { t } = useTranslation();
  const name = useShownName(person.id, person);
  const { restore } = useConnecting(person.id, name);
  if (!useConnections().removedIds.includes(person.id)) return null;
  return (
    <NoticeStrip
      text={t('connect.removed', { name })}
      action={{ title: t('connect.restore'), onPress: restore }}
    />
  );
}
