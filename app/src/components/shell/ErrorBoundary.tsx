import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { crashReports } from '../../services/device/crashReports';
import { hideSplash } from '../../services/device/splash';
import { makeStyles } from '../../context/ThemeContext';
import { Empty } from '../ui/Empty';
import { startOver } from './startOver';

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
    hideSplash();
    crashReports.capture(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Crashed
        onRetry={() => startOver(() => this.setState({ crashed: false }))}
      />
    );
  }
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
