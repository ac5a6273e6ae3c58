import { useWindowDimensions } from 'react-native';
import { WIDE } from '../theme';

export const useWide = (): boolean => useWindowDimensions().width >= WIDE;
