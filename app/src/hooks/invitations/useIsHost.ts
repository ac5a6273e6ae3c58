import { selectUser } from '../../redux/features/session/sessionSelectors';
import { useAppSelector } from '../redux';

export const useIsHost = (): boolean =>
  useAppSelector(state => selectUser(state)?.host === true);
