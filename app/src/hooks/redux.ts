import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RootState } from '../redux/state';
import type { AppStore } from '../redux/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
