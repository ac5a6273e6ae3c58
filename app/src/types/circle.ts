export type CircleRoutes = { Archived: undefined };
