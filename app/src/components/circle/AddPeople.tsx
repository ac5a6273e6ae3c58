import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactImport } from '../../hooks/circle/useContactImport';
import { useWaitingNumbers } from '../../hooks/circle/useWaitingNumbers';
import { toast, toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { syncBooks } from '../../redux/features/circle/bookThunks';
import { addressBook } from '../../services/device/addressBook';
import { InviteSheet } from '../invitations/InviteSheet';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { AddNumberSheet } from './AddNumberSheet';
import { ImportSheet } from './ImportSheet';
import { WaitingSheet } from './WaitingSheet';

/** The ways into the Circle, and the sheets that they lead to. */
export function AddPeople({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'typing' | 'inviting' | 'waiting'>();
  const { typed, imported } = useWaitingNumbers();
  const waiting = typed.length + imported.count > 0;
  const { navigate } = useNavigation();
  const connects = useServerHasLevel(2);
  const importing = useContactImport();

  function refresh() {
    onClose();
    dispatch(syncBooks()).then(() => toast(t('circle.refreshed')), toastError);
  }

  if (step === 'typing') return <AddNumberSheet onClose={onClose} />;
  if (step === 'inviting') return <InviteSheet onClose={onClose} />;
  if (step === 'waiting' && waiting) return <WaitingSheet onClose={onClose} />;
  if (importing.state) {
    return <ImportSheet state={importing.state} onClose={onClose} />;
  }
  return (
    <Sheet title={t('circle.addPeople')} onClose={onClose}>
      <Section close>
        <Row
          icon={Phone}
          tint="green"
          title={t('circle.addNumber')}
          onPress={() => setStep('typing')}
        />
        {connects && (
          <Row
            icon={MailPlus}
            tint="violet"
            title={t('invitations.invite')}
            note={t('invitations.inviteNote')}
            onPress={() => setStep('inviting')}
          />
        )}
        {connects && (
          <Row
            icon={QrCode}
            tint="pink"
            title={t('connect.code.row')}
            note={t('connect.code.rowNote')}
            onPress={() => {
              onClose();
              navigate('Connect');
            }}
          />
        )}
        {addressBook.canImport && (
          <Row
            icon={FileUp}
            tint="blue"
            title={t('circle.import')}
            note={t('circle.importHint')}
            onPress={importing.start}
          />
        )}
        <Row
          icon={RefreshCw}
          tint="grey"
          title={t('circle.refresh')}
          onPress={refresh}
        />
        {waiting && (
          <Row
            icon={Hourglass}
            tint="amber"
            title={t('circle.waiting.title')}
            onPress={() => setStep('waiting')}
          />
        )}
      </Section>
    </Sheet>
  );
}
