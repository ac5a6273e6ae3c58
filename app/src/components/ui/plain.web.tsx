// react-native-web gives each View a dozen hooks and a paint layer of its own.
import type { CSSProperties } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type * as Phone from './plain';

/** Called as a function, it turns styles into class names and what stays inline. */
const resolve = StyleSheet as unknown as (
  styles: unknown[],
) => [string, CSSProperties | null];

function looking(...styles: unknown[]) {
  const [className, style] = resolve(styles);
  return { className, style: style ?? undefined };
}

export const PlainView: typeof Phone.PlainView = ({
  accessible: _accessible,
  collapsable: _collapsable,
  style,
  ...rest
}) => {
  const Tag = rest.role === 'article' ? 'article' : 'div';
  return <Tag {...(rest as object)} {...looking(styles.view$raw, style)} />;
};

export const PlainText: typeof Phone.PlainText = ({
  numberOfLines: lines = 0,
  style,
  children,
}) => (
  <div
    dir="auto"
    {...looking(
      styles.text$raw,
      lines === 1 && styles.oneLine,
      lines > 1 && [styles.clamped, { WebkitLineClamp: lines }],
      style,
    )}
  >
    {children}
  </div>
);

export const PlainButton: typeof Phone.PlainButton = ({
  label,
  onPress,
  style,
  ...rest
}) => (
  <button
    {...rest}
    type="button"
    // Without one, a modal that gives the focus back takes it out of the tab order.
    tabIndex={0}
    aria-label={label}
    onClick={() => onPress?.()}
    {...looking(styles.view$raw, styles.button, style)}
  />
);

const BARE = {
  backgroundColor: 'transparent',
  border: '0 solid black',
  boxSizing: 'border-box',
  minWidth: 0,
  padding: 0,
};
const CUT = {
  maxWidth: '100%',
  overflow: 'clip',
  textOverflow: 'ellipsis',
  minWidth: 0,
};

// A name that ends in $raw becomes one class, which every other style overrides.
const styles = StyleSheet.create({
  view$raw: {
    ...BARE,
    display: 'flex',
    flexDirection: 'column',
    alignContent: 'flex-start',
    flexShrink: 0,
    minHeight: 0,
  },
  text$raw: {
    ...BARE,
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
    minWidth: 'auto',
  },
  oneLine: { ...CUT, whiteSpace: 'nowrap', wordWrap: 'normal' },
  clamped: { ...CUT, display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  button: { cursor: 'pointer' },
  contained: { position: 'absolute', inset: 0, contain: 'size layout' },
} as Record<string, unknown> as Record<string, TextStyle>);

export const selfContained: typeof Phone.selfContained = styles.contained!;
