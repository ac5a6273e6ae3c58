import type { RouteTable } from '../route';

export const cardErrors = {} as const;

export const cardIssueTexts = {} as const;

export const cardRoutes = {} as const satisfies RouteTable;
