import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode, errorText } from '../../i18n/errorText';
import { Empty } from '../ui/Empty';

/** Whether trying again cannot help. */
export const isDead = (error: unknown): boolean =>
  /^invitation_(unknown|used|expired|revoked|declined)$/.test(
    errorCode(error) ?? '',
  );

type Props = { error: unknown } & Pick<ComponentProps<typeof Empty>, 'action'>;

export function DeadLink({ error, action }: Props): ReactElement {
  const { t } = useTranslation();
  const code = errorCode(error);
  const words =
    code === 'invitation_unknown'
      ? {
          title: t('invitations.link.unknownTitle'),
          text: t('invitations.link.unknownText'),
        }
      : {
          title: errorText(error),
          text: t(
            code === 'invitation_declined'
              ? 'invitations.link.declinedText'
              : 'invitations.link.deadText',
          ),
        };
  return <Empty icon={Link2Off} {...words} action={action} />;
}
