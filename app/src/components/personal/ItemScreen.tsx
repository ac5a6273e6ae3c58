import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack';
import { Empty } from '../ui/Empty';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

/** In place of something that was deleted, perhaps on another device. */
export function Gone({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const action = { title: t('common.close'), onPress: useGoBack() };
  return <Empty icon={SearchX} title={title} action={action} />;
}

interface Props<T> {
  title: string;
  goneTitle: string;
  query: ComponentProps<typeof Loaded>['query'];
  item: T | undefined;
  /** A whole screen. */
  children(item: T): ReactElement;
}

/** The screen of one item of a list, once the list has it. */
export function ItemScreen<T>(props: Props<T>): ReactElement {
  if (props.item) return props.children(props.item);
  return (
    <Screen title={props.title}>
      <Loaded query={props.query}>
        {() => <Gone title={props.goneTitle} />}
      </Loaded>
    </Screen>
  );
}
