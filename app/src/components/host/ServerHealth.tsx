import type { Health, HostStatus } from '@kith/protocol';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../i18n/format';
import { Tag } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const DAY_MS = 86_400_000;
const STALE_BACKUP_DAYS = 7;

export function ServerHealth({ status }: { status: HostStatus }): ReactElement {
  const { t } = useTranslation();
  const { version, freeBytes, diskLow, lastBackupAt } = status;
  const size = formatBytes(freeBytes);
  const days = lastBackupAt
    ? Math.floor((Date.now() - Date.parse(lastBackupAt)) / DAY_MS)
    : Infinity;
  const age =
    days < 1
      ? t('host.server.backupToday')
      : t('host.server.backupAge', { count: days });
  const warnIf = (due: boolean) =>
    due && <Tag color="amber" title={t('host.server.check')} />;
  const sending = (health: Health) => ({
    note: t(`host.server.health.${health}`),
    trailing: warnIf(health === 'failing'),
  });
  return (
    <Section title={t('host.server.title')} note={t('host.privacy')}>
      <Row
        icon={Info}
        tint="grey"
        title={t('host.server.version')}
        note={version}
      />
      <Row
        icon={HardDrive}
        tint="blue"
        title={t('host.server.disk')}
        note={diskLow ? t('host.server.diskLow', { size }) : size}
        trailing={warnIf(diskLow)}
      />
      <Row
        icon={Archive}
        tint="amber"
        title={t('host.server.backup')}
        note={lastBackupAt ? age : t('host.server.noBackup')}
        trailing={warnIf(days >= STALE_BACKUP_DAYS)}
      />
      <Row
        icon={MessageSquareText}
        tint="green"
        title={t('host.server.sms')}
        {...sending(status.sms)}
      />
      <Row
        icon={Mail}
        tint="violet"
        title={t('host.server.mail')}
        {...sending(status.mail)}
      />
    </Section>
  );
}
