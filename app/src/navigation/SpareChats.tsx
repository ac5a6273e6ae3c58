// Only a browser keeps spares: a phone's stack slides a new screen in by itself.
import type {
  NavigationProp,
  ParamListBase,
  Route,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

export interface OpenScreen {
  route: Route<string>;
  navigation: NavigationProp<ParamListBase>;
}

interface Props extends PropsWithChildren {
  /** The stack's screens, by their keys. */
  open: Record<string, OpenScreen>;
  topKey: string;
}

/** Renders the latest chats out of sight, and shows one in place of the stack once it is taken. */
export const SpareChats = ({ children }: Props): ReactNode => children;

/** Leaves a screen empty if a spare stands in for it. */
export const UnlessSpare = ({
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode => children;
