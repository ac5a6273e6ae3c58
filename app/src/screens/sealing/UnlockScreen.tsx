import LockOpen from 'lucide-react-native/icons/lock-open';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCode } from '../../components/auth/LinkCode';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Field } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../hooks/redux';
import { useSealing } from '../../hooks/sealing/useSealing';
import { useStartOver } from '../../hooks/sealing/useStartOver';
import { useAttempt } from '../../hooks/useAttempt';
import { useGoBack } from '../../hooks/useGoBack';
import { errorText } from '../../i18n/errorText';
import { selectOwnKeys } from '../../redux/features/sealing/sealingSelectors';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const act = useSealing();
  const unlocked = useAppSelector(state => Boolean(selectOwnKeys(state)));
  const [typed, setTyped] = useState('');
  const [linking, setLinking] = useState(false);
  const { run, busy, error } = useAttempt();
  const startOver = useStartOver();
  const title = t('sealing.unlock.title');
  const unlock = () => run(() => act(all => all.unlockWithCode(typed)));

  if (unlocked) {
    return (
      <Screen title={t('sealing.title')}>
        <Empty
          icon={LockOpen}
          title={t('sealing.unlock.done')}
          text={t('sealing.unlock.doneText')}
          action={{ title: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (linking) {
    return (
      <Screen title={title} onBack={() => setLinking(false)}>
        <LinkCode area="sealing.unlock" />
      </Screen>
    );
  }
  return (
    <FormScreen title={title}>
      <Text color="quiet">{t('sealing.unlock.explain')}</Text>
      <Button
        icon={MonitorSmartphone}
        title={t('linking.entry')}
        onPress={() => setLinking(true)}
      />
      <Field
        label={t('sealing.unlock.field')}
        value={typed}
        onChangeText={setTyped}
        error={error ? errorText(error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={unlock}
      />
      <Button
        kind="outline"
        title={t('sealing.unlock.action')}
        busy={busy}
        onPress={unlock}
      />
      <Button kind="danger" {...startOver} />
    </FormScreen>
  );
}
