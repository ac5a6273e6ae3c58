import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { keptValue } from '../../redux/features/kept/keptSlice';
import { askToInstall, homeScreen } from '../../services/device/homeScreen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const declined = keptValue('homeScreenDeclined', false);

interface Props {
  /** Among other things, where it shows only if the browser makes no offer of its own, and can be put away. */
  unasked?: boolean;
}

export function HomeScreenOffer({ unasked }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const putAway = useAppSelector(declined.select) && unasked;
  const way = useSyncExternalStore(homeScreen.subscribe, homeScreen.get);
  if (way === 'prompt' && !unasked) {
    return (
      <Section>
        <Row
          tint="blue"
          icon={SquarePlus}
          title={t('homeScreen.install')}
          note={t('homeScreen.gain')}
          actions={
            <Button
              small
              title={t('homeScreen.installNow')}
              onPress={() => askToInstall().catch(toastError)}
            />
          }
        />
      </Section>
    );
  }
  if (way !== 'byHand' || putAway) return null;
  return (
    <Section close={unasked}>
      <Row
        tint="blue"
        icon={Share}
        title={t('homeScreen.add')}
        note={t('homeScreen.steps')}
        actions={
          unasked && (
            <IconButton
              icon={X}
              size={18}
              color="quiet"
              label={t('homeScreen.notNow')}
              onPress={() => dispatch(declined.set(true))}
            />
          )
        }
      />
    </Section>
  );
}
