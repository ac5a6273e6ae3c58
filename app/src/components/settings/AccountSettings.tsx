import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { selectSealedIds } from '../../redux/features/sealing/looking';
import { LinkRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { Help } from './Help';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { exporting, exportingSealed, signingOut, deleting } =
    useAccountActions();
  const hasSealed = useAppSelector(state => selectSealedIds(state).length > 0);
  const links = useServerHasLevel(2);
  return (
    <>
      <Section title={t('settings.privacy')}>
        {links && (
          <LinkRow
            icon={Lock}
            tint="green"
            title={t('sealing.title')}
            note={t('sealing.rowNote')}
            onPress={() => navigate('SealedChats')}
          />
        )}
        <LinkRow
          icon={Ban}
          tint="grey"
          title={t('settings.blocked.title')}
          onPress={() => navigate('Blocked')}
        />
        <LinkRow
          icon={MonitorSmartphone}
          tint="blue"
          title={t('settings.devices.title')}
          onPress={() => navigate('Sessions')}
        />
        {links && (
          <LinkRow
            icon={QrCode}
            tint="violet"
            title={t('linking.title')}
            note={t('linking.rowNote')}
            onPress={() => navigate('LinkDevice')}
          />
        )}
        {links && (
          <LinkRow
            icon={Phone}
            tint="amber"
            title={t('linking.number.title')}
            onPress={() => navigate('ChangeNumber')}
          />
        )}
        <LinkRow
          icon={Download}
          tint="green"
          title={t('settings.export')}
          note={t('settings.exportNote')}
          {...exporting}
        />
        {hasSealed && (
          <LinkRow
            icon={Download}
            tint="green"
            title={t('settings.exportSealed')}
            note={t('settings.exportSealedNote')}
            {...exportingSealed}
          />
        )}
      </Section>
      <Help />
      <Section>
        <LinkRow
          icon={LogOut}
          destructive
          title={t('settings.signOut')}
          {...signingOut}
        />
        <LinkRow
          icon={Trash}
          destructive
          title={t('settings.delete')}
          {...deleting}
        />
      </Section>
    </>
  );
}
