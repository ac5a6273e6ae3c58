import type { ConnectionRequest } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocking } from '../../hooks/circle/useBlocking';
import { useConnecting } from '../../hooks/circle/useConnecting';
import { useShownName } from '../../hooks/circle/useShownName';
import { AnswerPanel, RequestSummary } from '../chats/AnswerPanel';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

export function ConnectionRequestCard({
  person,
  groupTitle: title,
}: ConnectionRequest): ReactElement {
  const { t } = useTranslation();
  const { id, avatarUrl } = person;
  const name = useShownName(id, person);
  const { accept, decline, busy } = useConnecting(id, name);
  const { block } = useBlocking();
  return (
    <RequestSummary>
      <Row
        leading={<Avatar id={id} name={name} url={avatarUrl} size={54} />}
        title={name}
        note={title ? t('connect.asksFrom', { title }) : t('connect.asks')}
      />
      <AnswerPanel
        text={t('connect.exchange')}
        accepting={busy}
        accept={accept}
        refusal={t('connect.decline')}
        refuse={decline}
        block={() => block(id, name)}
      />
    </RequestSummary>
  );
}
