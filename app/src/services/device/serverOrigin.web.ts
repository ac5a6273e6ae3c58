export const serverOrigin = (): string => location.origin;
