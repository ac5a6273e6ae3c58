import type { RouteTable } from '../route';

export const goalErrors = {} as const;

export const goalIssueTexts = {} as const;

export const goalRoutes = {} as const satisfies RouteTable;
