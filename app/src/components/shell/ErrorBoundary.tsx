import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { crashReports } from '../../services/device/crashReports';
import { dismissSplash } from '../../services/device/splash';
import { makeStyles } from '../../context/ThemeContext';
import { Empty } from '../ui/Empty';
import { restartApp } from './restartApp';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <View style={useStyles().page}>
      <Empty
        icon={CircleAlert}
        title={i18n.t('common.crashed')}
        text={i18n.t('common.crashedText')}
        action={{ title: i18n.t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    dismissSplash();
    crashReports.capture(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Crashed
        onRetry={() => restartApp(() => this.setState({ crashed: false }))}
      />
    );
  }
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
