import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { AuthRoutes } from './auth';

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

export type StackRoutes = AuthRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Requests: undefined;
  ChatArchive: undefined;
  StartChat: undefined;
  CreateGroup: undefined;
  GroupDetails: { chatId: string };
  InviteLink: { chatId: string };
  AddMembers: { chatId: string };
  Person: { userId: string };
  FindMessages: { chatId?: string } | undefined;
  InviteLanding: { code: string; server?: string };

  Conversation: { chatId: string; seq?: number };
  CreatePoll: { chatId: string };
  Saved: undefined;

  SharedMedia: { chatId: string; kind?: string };

  Archived: undefined;
  /** With a token, someone else's code; with none, the user's own. */
  Connect: { token?: string } | undefined;

  /** `server` comes with a link that opens the phone app. */
  Invitation: { token?: string; server?: string } | undefined;
  Invitations: undefined;
  Host: undefined;
  Residents: undefined;

  Wish: { wishId: string };
  /** A form without an id adds a new item. */
  WishForm: { wishId?: string } | undefined;
  Goal: { goalId: string };
  GoalForm: { goalId?: string } | undefined;
  Achievements: undefined;
  Card: { cardId: string };
  CardForm: { cardId?: string } | undefined;

  Settings: undefined;
  EditProfile: undefined;
  Reach: undefined;
  Blocked: undefined;
  Sessions: undefined;
  LinkDevice: undefined;
  ChangeNumber: undefined;
  SealedChats: undefined;
  RecoveryCode: undefined;
  Unlock: undefined;
  Verify: { userId: string };
};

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
