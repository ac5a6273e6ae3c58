import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnCode } from '../../components/circle/OwnCode';
import { ScannedCode } from '../../components/circle/ScannedCode';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/routes';

export function ConnectScreen({ route }: ScreenProps<'Connect'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = route.params?.token;
  const replace = (...to: Parameters<typeof StackActions.replace>): void =>
    navigation.dispatch(StackActions.replace(...to));
  return (
    <Screen title={t(code ? 'connect.code.connect' : 'connect.code.title')}>
      {code ? (
        <ScannedCode
          code={code}
          onConnected={userId => replace('Person', { userId })}
          onCancel={() => replace('Connect')}
        />
      ) : (
        <OwnCode onScanned={token => replace('Connect', { token })} />
      )}
    </Screen>
  );
}
