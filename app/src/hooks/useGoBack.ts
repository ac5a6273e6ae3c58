import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the tabs from a screen that a link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs'));
}
