import type { Session } from '@kith/protocol';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toastError } from '../../hooks/prompts';
import { formatDate, formatListTime } from '../../i18n/format';
import { useEndSessionMutation } from '../../redux/features/account/accountApi';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function DeviceRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const [endSession, { isLoading }] = useEndSessionMutation();
  const { id, current, createdAt, lastUsedAt } = session;
  const name = session.deviceName || t('settings.devices.unnamed');
  const since = t('settings.devices.signedIn', { date: formatDate(createdAt) });
  if (current) {
    return (
      <Row icon={MonitorSmartphone} tint="green" title={name} note={since} />
    );
  }

  async function signOut(): Promise<void> {
    const sure = await confirm({
      title: t('settings.devices.confirm', { name }),
      text: t('settings.devices.confirmText'),
      action: t('settings.signOut'),
      destructive: true,
    });
    if (sure) await endSession({ params: { id } }).unwrap().catch(toastError);
  }
  return (
    <Row
      icon={MonitorSmartphone}
      tint="blue"
      title={name}
      note={`${since}\n${t('settings.devices.lastActive', { when: formatListTime(lastUsedAt) })}`}
      actions={
        <Button
          small
          kind="danger"
          title={t('settings.signOut')}
          label={t('settings.devices.signOutName', { name })}
          busy={isLoading}
          onPress={signOut}
        />
      }
    />
  );
}
