import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Later } from '../components/ui/Later';
import { useBookSync } from '../hooks/circle/useBookSync';
import { useOpenNotice } from '../hooks/invitations/useOpenNotice';
import { usePersonalLists } from '../hooks/personal/usePersonalLists';
import { toast } from '../hooks/prompts';
import { useAppDispatch } from '../hooks/redux';
import { sessionStarted } from '../redux/events';
import { reviewedSessions } from '../redux/features/account/reviewedSessions';
import { addAppListener } from '../redux/listeners';
import { pushGateway } from '../redux/notifications';

function KeptFresh(): null {
  useBookSync();
  usePersonalLists();
  return null;
}

/** What runs, unseen, for as long as someone is signed in. */
export function WhileSignedIn(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openNotice = useOpenNotice();

  // The tap that started the app is reported at once, and the stack mounts after this.
  const root = useContext(NavigationContainerRefContext);
  const [ready, setReady] = useState(() => root?.isReady());
  useEffect(() => root?.addListener('ready', () => setReady(true)), [root]);
  useEffect(() => {
    if (ready) return pushGateway.onMessage(({ chatId }) => openNotice(chatId));
  }, [ready, openNotice]);

  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: sessionStarted,
          effect({ payload }, { getState }) {
            if (reviewedSessions.select(getState()).includes(payload.id)) {
              return;
            }
            // The tabs have a strip that says so.
            if (!navigation.getState()?.index) return;
            const name = payload.deviceName || t('settings.devices.unnamed');
            toast(t('settings.devices.newSignIn', { name }), { failed: true });
          },
        }),
      ) as unknown as () => void,
    [dispatch, navigation, t],
  );
  return (
    <Later>
      <KeptFresh />
    </Later>
  );
}
