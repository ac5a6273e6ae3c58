import type { ComponentProps, ReactElement } from 'react';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Gone } from './Gone';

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
