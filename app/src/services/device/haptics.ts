import { trigger } from 'react-native-haptic-feedback';
import { prefersReducedMotion } from './reducedMotion';

const FEELS = {
  /** A chip, a switch. */
  choose: 'soft',
  /** A reaction, a swipe that has gone far enough. */
  act: 'impactLight',
  /** A long press. */
  hold: 'impactMedium',
} as const;

export function haptic(kind: keyof typeof FEELS): void {
  if (!prefersReducedMotion()) trigger(FEELS[kind]);
}
