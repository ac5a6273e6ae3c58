import type { ReactElement, Ref } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

function BrowserCell({ index, style, ...rest }: Props): ReactElement {
  const order = { readingOrder: String(index + 1) } as ViewStyle;
  return <View {...rest} style={[style, order]} />;
}

/**
 * The list reuses its rows, which leaves them in any order in a page. This
 * tells Tab and screen readers the order on screen; index.html turns it on.
 */
export const OrderedCell = Platform.OS === 'web' ? BrowserCell : undefined;
