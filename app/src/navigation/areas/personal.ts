import { type Entries, later } from '../entry';

export const personalScreens: Entries = {
  Wishes: {
    component: later(
      'WishesScreen',
      () => import('../../screens/wishes/WishesScreen'),
    ),
    path: 'wishes',
  },
  Wish: {
    component: later(
      'WishScreen',
      () => import('../../screens/wishes/WishScreen'),
    ),
    path: 'wish/:wishId',
    tab: 'Wishes',
  },
  WishForm: {
    component: later(
      'WishFormScreen',
      () => import('../../screens/wishes/WishFormScreen'),
    ),
    path: 'wish-form',
    tab: 'Wishes',
  },
  Goals: {
    component: later(
      'GoalsScreen',
      () => import('../../screens/goals/GoalsScreen'),
    ),
    path: 'goals',
  },
  Goal: {
    component: later(
      'GoalScreen',
      () => import('../../screens/goals/GoalScreen'),
    ),
    path: 'goal/:goalId',
    tab: 'Goals',
  },
  GoalForm: {
    component: later(
      'GoalFormScreen',
      () => import('../../screens/goals/GoalFormScreen'),
    ),
    path: 'goal-form',
    tab: 'Goals',
  },
  Achievements: {
    component: later(
      'AchievementsScreen',
      () => import('../../screens/goals/AchievementsScreen'),
    ),
    path: 'achievements',
    tab: 'Goals',
  },
  Wallet: {
    component: later(
      'WalletScreen',
      () => import('../../screens/wallet/WalletScreen'),
    ),
    path: 'wallet',
  },
  Card: {
    component: later(
      'CardScreen',
      () => import('../../screens/wallet/CardScreen'),
    ),
    path: 'card/:cardId',
    tab: 'Wallet',
  },
  CardForm: {
    component: later(
      'CardFormScreen',
      () => import('../../screens/wallet/CardFormScreen'),
    ),
    path: 'card-form',
    tab: 'Wallet',
  },
};
