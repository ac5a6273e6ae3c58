export type PersonalRoutes = { Wish: { wishId: string } };
