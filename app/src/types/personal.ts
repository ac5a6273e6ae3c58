/** A form without an id adds a new item. */
export type PersonalRoutes = {
  Wish: { wishId: string };
  WishForm: { wishId?: string } | undefined;
  Goal: { goalId: string };
  GoalForm: { goalId?: string } | undefined;
  Achievements: undefined;
  Card: { cardId: string };
  CardForm: { cardId?: string } | undefined;
};
