import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeCells } from '../../components/sealing/CodeCells';
import { WhenUnlocked } from '../../components/sealing/WhenUnlocked';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { FieldError } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { copyAndSay, toast } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { useAnswer } from '../../hooks/sealing/useAnswer';
import { useSealing } from '../../hooks/sealing/useSealing';
import { useAttempt } from '../../hooks/useAttempt';
import { useGoBack } from '../../hooks/useGoBack';
import { selectLacksRecovery } from '../../redux/features/sealing/sealingSelectors';

function NewCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const act = useSealing();
  const first = useAppSelector(selectLacksRecovery);
  const { run, busy, error } = useAttempt();
  const groups = code.match(/.../g) ?? [];

  async function keep(): Promise<void> {
    if (!(await run(() => act(all => all.saveRecoveryCode(code))))) return;
    toast(t('sealing.recovery.done'));
    goBack();
  }

  return (
    <Column padded>
      <Text color="quiet">{t('sealing.recovery.explain')}</Text>
      <CodeCells tiled groups={groups} label={t('sealing.recovery.title')} />
      <Button
        kind="quiet"
        icon={Copy}
        title={t('common.copy')}
        onPress={() => copyAndSay(groups.join(' '))}
      />
      <Text variant="note" color="quiet" center>
        {t('sealing.recovery.notYet')}
        {!first && ` ${t('sealing.recovery.replaces')}`}
      </Text>
      <FieldError of={error} />
      <Button title={t('sealing.recovery.keep')} busy={busy} onPress={keep} />
    </Column>
  );
}

export function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const act = useSealing();
  const answer = useAnswer(
    useCallback(() => act(all => all.makeRecoveryCode()), [act]),
  );
  return (
    <Screen title={t('sealing.recovery.title')}>
      <WhenUnlocked>
        <Loaded query={answer}>{code => <NewCode code={code} />}</Loaded>
      </WhenUnlocked>
    </Screen>
  );
}
