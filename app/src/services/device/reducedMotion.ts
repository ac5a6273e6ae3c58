import { AccessibilityInfo } from 'react-native';

let reduced = false;
const keep = (next: boolean): void => void (reduced = next);
void AccessibilityInfo.isReduceMotionEnabled().then(keep);
AccessibilityInfo.addEventListener('reduceMotionChanged', keep);

/** Whether the user has asked the system for less motion. */
export const prefersReducedMotion = (): boolean => reduced;
