import type { EmailSettings, MailLanguage } from '@kith/protocol';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, succeeds } from '../../hooks/prompts';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { errorText } from '../../i18n/errorText';
import { useGetSettingsQuery } from '../../redux/features/account/accountApi';
import { emailApi } from '../../redux/features/account/emailApi';
import { ChoiceSetting } from '../settings/ChoiceSetting';
import { LinkRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { EmailSheet } from './EmailSheet';

const WAITS = ['120', '600', '3600', '21600', 'never'];
const UNITS = [
  ['hours', 3600],
  ['minutes', 60],
  ['seconds', 1],
] as const;

function Reminders({ afterSeconds }: EmailSettings): ReactElement {
  const { t, i18n } = useTranslation();
  const [update] = emailApi.useUpdateRemindersMutation();
  function titleOf(wait: string): string {
    const found = UNITS.find(([, size]) => Number(wait) % size === 0);
    if (!found) return t('notifications.reach.email.never');
    const [unit, size] = found;
    return t(`notifications.reach.email.${unit}`, {
      count: Number(wait) / size,
    });
  }
  return (
    <ChoiceSetting
      icon={AlarmClock}
      tint="amber"
      title={t('notifications.reach.email.remind')}
      options={WAITS}
      titleOf={titleOf}
      value={String(afterSeconds ?? 'never')}
      onChange={wait => {
        const language = i18n.language as MailLanguage;
        const body = { afterSeconds: Number(wait) || null, language };
        void succeeds(update({ body }));
      }}
    />
  );
}

function RemoveAddress(): ReactElement {
  const { t } = useTranslation();
  const [remove, { isLoading }] = emailApi.useRemoveEmailMutation();
  async function askAndRemove(): Promise<void> {
    const sure = await confirm({
      title: t('notifications.reach.email.removeAsk'),
      text: t('notifications.reach.email.removeText'),
      action: t('notifications.reach.email.remove'),
      destructive: true,
    });
    if (sure) await succeeds(remove());
  }
  return (
    <LinkRow
      icon={MailX}
      destructive
      title={t('notifications.reach.email.remove')}
      busy={isLoading}
      onPress={askAndRemove}
    />
  );
}

function AddressRow({ email, pendingEmail }: EmailSettings): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const pending =
    pendingEmail &&
    t('notifications.reach.email.pending', { email: pendingEmail });
  return (
    <>
      <LinkRow
        icon={Mail}
        tint="blue"
        title={t(
          email
            ? 'notifications.reach.email.address'
            : 'notifications.reach.email.add',
        )}
        note={[email, pending].filter(Boolean).join('\n')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EmailSheet pending={pendingEmail} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

/** The address that reminders and sign-in codes go to. */
export function EmailSection(): ReactElement {
  const { t } = useTranslation();
  const known = useServerHasLevel(2);
  const settings = useGetSettingsQuery();
  const query = emailApi.useGetEmailQuery(undefined, { skip: !known });
  const { data } = query;
  const title = t('notifications.reach.email.title');
  if (!settings.data || (known && !data)) {
    const { error, isFetching, refetch } = settings.data ? query : settings;
    const failed = error !== undefined && !isFetching;
    return (
      <Section title={title}>
        <LinkRow
          icon={Mail}
          tint="grey"
          title={t(failed ? 'common.retry' : 'common.loading')}
          note={failed && errorText(error)}
          busy={!failed}
          onPress={refetch}
        />
      </Section>
    );
  }
  const sends = data && settings.data.mail;
  return (
    <Section
      title={title}
      note={sends ? t('notifications.reach.email.about') : undefined}
    >
      {sends ? (
        <>
          <AddressRow {...data} />
          {data.email && <Reminders {...data} />}
        </>
      ) : (
        <Row
          icon={Mail}
          tint="grey"
          title={t('notifications.reach.email.off')}
          note={t('notifications.reach.email.offText')}
        />
      )}
      {data?.email && <RemoveAddress />}
    </Section>
  );
}
