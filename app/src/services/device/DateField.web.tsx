import type * as Phone from './DateField';

// What react-native-web gives all other text.
const SYSTEM_FONTS =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const DateField: typeof Phone.DateField = ({
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  locale,
  dark,
  color,
}) => (
  <input
    type="date"
    aria-label={label}
    lang={locale}
    value={value}
    min={min}
    max={max}
    onChange={event => onChange(event.target.value)}
    style={{
      minHeight: 52,
      padding: '0 16px',
      border: 0,
      borderRadius: 'inherit',
      background: 'none',
      font: `1rem ${SYSTEM_FONTS}`,
      color,
      colorScheme: dark ? 'dark' : 'light',
    }}
  />
);
