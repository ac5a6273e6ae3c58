import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { AuthRoutes } from './auth';
import type { ChatsRoutes } from './chats';
import type { CircleRoutes } from './circle';
import type { ConversationRoutes } from './conversation';
import type { InvitationRoutes } from './invitations';
import type { MediaRoutes } from './media';
import type { PersonalRoutes } from './personal';
import type { SettingsRoutes } from './settings';

export const TAB_NAMES = [
  'Chats',
  'Wishes',
  'Goals',
  'Circle',
  'Wallet',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

export type TabRoutes = {
  Chats: undefined;
  Wishes: { of?: 'mine' | 'friends' } | undefined;
  Goals: undefined;
  Circle: { groupId?: string } | undefined;
  Wallet: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AuthRoutes &
  SettingsRoutes &
  ChatsRoutes &
  ConversationRoutes &
  InvitationRoutes &
  MediaRoutes &
  CircleRoutes &
  PersonalRoutes;

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export interface TabProps<Name extends TabName> {
  route: RouteProp<TabRoutes, Name>;
  navigation: NavigationProp<TabRoutes, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
