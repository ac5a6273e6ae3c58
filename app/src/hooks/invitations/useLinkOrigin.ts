import { useGetSettingsQuery } from '../../redux/features/account/accountApi';
import { selectServerAddress } from '../../redux/features/session/sessionSelectors';
import { serverOrigin } from '../../services/device/serverOrigin';
import { useAppSelector } from '../redux';

/** What a link that leaves this device starts with. */
export function useLinkOrigin(): string {
  const address = useAppSelector(selectServerAddress);
  return useGetSettingsQuery().data?.publicUrl ?? serverOrigin(address);
}
