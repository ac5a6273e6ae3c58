import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookSync } from '../hooks/circle/useBookSync';
import { useOpenNotice } from '../hooks/invitations/useOpenNotice';
import { toast } from '../hooks/prompts';
import { useAppDispatch } from '../hooks/redux';
import { sessionStarted } from '../redux/events';
import { addAppListener } from '../redux/listeners';
import { pushGateway } from '../redux/notifications';
import { usePreloading } from './usePreloading';

/** What runs, unseen, for as long as someone is signed in. */
export function WhileSignedIn(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openNotice = useOpenNotice();
  useBookSync();
  usePreloading();

  useEffect(
    () => pushGateway.onMessage(({ chatId }) => openNotice(chatId)),
    [openNotice],
  );

  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: sessionStarted,
          effect({ payload }) {
            // The tabs have a strip that says so.
            if (!navigation.getState()?.index) return;
            const name = payload.deviceName || t('settings.devices.unnamed');
            toast(t('settings.devices.newSignIn', { name }), { failed: true });
          },
        }),
      ) as unknown as () => void,
    [dispatch, navigation, t],
  );
  return null;
}
