import type * as Phone from './AppRoot';

export const AppRoot: typeof Phone.AppRoot = ({ children }) => <>{children}</>;
