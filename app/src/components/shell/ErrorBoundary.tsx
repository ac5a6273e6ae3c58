import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { errorCode, errorText } from '../../i18n/errorText';
import { crashReports } from '../../services/device/crashReports';
import { dismissSplash } from '../../services/device/splash';
import { makeStyles } from '../../context/ThemeContext';
import { Empty } from '../ui/Empty';
import { restartApp } from './restartApp';

const isOffline = (error: unknown): boolean => errorCode(error) === 'offline';

function Crashed({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const reason = isOffline(error)
    ? { icon: WifiOff, title: i18n.t('common.offline'), text: errorText(error) }
    : {
        icon: CircleAlert,
        title: i18n.t('common.crashed'),
        text: i18n.t('common.crashedText'),
      };
  return (
    <View style={useStyles().page}>
      <Empty
        {...reason}
        action={{ title: i18n.t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

interface State {
  crash: { error: unknown } | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  componentDidCatch(error: unknown): void {
    dismissSplash();
    if (!isOffline(error)) crashReports.capture(error);
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <Crashed
        error={crash.error}
        onRetry={() => restartApp(() => this.setState({ crash: null }))}
      />
    );
  }
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
