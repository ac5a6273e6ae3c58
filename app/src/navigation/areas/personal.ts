import { type Entries, lazyScreen } from '../entry';

export const personalScreens: Entries = {
  Wishes: {
    component: lazyScreen(
      'WishesScreen',
      () => import('../../screens/wishes/WishesScreen'),
    ),
    path: 'wishes',
  },
  Wish: {
    component: lazyScreen(
      'WishScreen',
      () => import('../../screens/wishes/WishScreen'),
    ),
    path: 'wish/:wishId',
    tab: 'Wishes',
  },
  WishForm: {
    component: lazyScreen(
      'WishFormScreen',
      () => import('../../screens/wishes/WishFormScreen'),
    ),
    path: 'wish-form',
    tab: 'Wishes',
  },
  Goals: {
    component: lazyScreen(
      'GoalsScreen',
      () => import('../../screens/goals/GoalsScreen'),
    ),
    path: 'goals',
  },
  Goal: {
    component: lazyScreen(
      'GoalScreen',
      () => import('../../screens/goals/GoalScreen'),
    ),
    path: 'goal/:goalId',
    tab: 'Goals',
  },
  GoalForm: {
    component: lazyScreen(
      'GoalFormScreen',
      () => import('../../screens/goals/GoalFormScreen'),
    ),
    path: 'goal-form',
    tab: 'Goals',
  },
  Achievements: {
    component: lazyScreen(
      'AchievementsScreen',
      () => import('../../screens/goals/AchievementsScreen'),
    ),
    path: 'achievements',
    tab: 'Goals',
  },
  Wallet: {
    component: lazyScreen(
      'WalletScreen',
      () => import('../../screens/wallet/WalletScreen'),
    ),
    path: 'wallet',
  },
  Card: {
    component: lazyScreen(
      'CardScreen',
      () => import('../../screens/wallet/CardScreen'),
    ),
    path: 'card/:cardId',
    tab: 'Wallet',
  },
  CardForm: {
    component: lazyScreen(
      'CardFormScreen',
      () => import('../../screens/wallet/CardFormScreen'),
    ),
    path: 'card-form',
    tab: 'Wallet',
  },
};
