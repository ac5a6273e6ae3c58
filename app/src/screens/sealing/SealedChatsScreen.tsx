import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Column } from '../../components/ui/Column';
import { LinkRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useStartOver } from '../../hooks/sealing/useStartOver';
import {
  selectIsLocked,
  selectLacksRecovery,
  selectSealsNewChats,
} from '../../redux/features/sealing/sealingSelectors';
import { sealNewChosen } from '../../redux/features/sealing/sealingSlice';

export function SealedChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const locked = useAppSelector(selectIsLocked);
  const lacksRecovery = useAppSelector(selectLacksRecovery);
  const sealsNew = useAppSelector(selectSealsNewChats);
  const startOver = useStartOver();
  return (
    <Screen canvas title={t('sealing.title')}>
      <Column>
        <Section note={t('sealing.limits')}>
          {locked ? (
            <LinkRow
              icon={LockOpen}
              tint="amber"
              title={t('sealing.unlock.title')}
              note={t('sealing.strip.locked')}
              onPress={() => navigate('Unlock')}
            />
          ) : (
            <>
              <ChoiceRow
                role="switch"
                icon={Lock}
                tint="green"
                title={t('sealing.seal.newChats')}
                checked={sealsNew}
                onPress={() => dispatch(sealNewChosen(!sealsNew))}
              />
              <LinkRow
                icon={KeyRound}
                tint="amber"
                title={t('sealing.recovery.title')}
                note={t(`sealing.recovery.${lacksRecovery ? 'none' : 'saved'}`)}
                onPress={() => navigate('RecoveryCode')}
              />
            </>
          )}
        </Section>
        <Section>
          <LinkRow
            {...startOver}
            icon={RotateCcw}
            destructive
            note={t('sealing.startOver.note')}
          />
        </Section>
      </Column>
    </Screen>
  );
}
