import type { RouteTable } from '../route';

export const wishErrors = {} as const;

export const wishIssueTexts = {} as const;

export const wishRoutes = {} as const satisfies RouteTable;
