import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { ConfirmHost } from './src/components/ui/ConfirmHost';
import { OverlayHost } from './src/components/ui/Overlay';
import { ToastHost } from './src/components/ui/ToastHost';
import { LanguageProvider } from './src/context/LanguageContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useCrashReports } from './src/hooks/useCrashReports';
import { RootNavigator } from './src/navigation/RootNavigator';
import { store } from './src/redux/appStore';
import { startBackgroundWork } from './src/redux/backgroundWork';
import { startSession } from './src/redux/features/session/sessionThunks';
import { startNotifications } from './src/redux/notifications';
import { AppRoot } from './src/services/device/AppRoot';

startNotifications();
startBackgroundWork();
void store.dispatch(startSession());

/** Outside the error boundary, so that it outlasts a crash of the first screen. */
function CrashReports(): null {
  useCrashReports();
  return null;
}

export function App(): ReactElement {
  return (
    <AppRoot>
      <SafeAreaProvider>
        <Provider store={store}>
          <ThemeProvider>
            <LanguageProvider>
              <OverlayHost>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <CrashReports />
                <ConfirmHost />
                <ToastHost />
              </OverlayHost>
            </LanguageProvider>
          </ThemeProvider>
        </Provider>
      </SafeAreaProvider>
    </AppRoot>
  );
}
