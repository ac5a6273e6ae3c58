import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

interface Props {
  label: string;
  /** YYYY-MM-DD. A browser reports "" while the date is incomplete. */
  value: string;
  onChange(value: string): void;
  min?: string;
  max?: string;
  locale: string;
  dark: boolean;
  /** The text's colour in a browser. A phone's wheel follows `dark`. */
  color: string;
}

const DAY = 'YYYY-MM-DD';

/** The bare control: the caller draws its label, outline and error. */
export function DateField({
  label,
  value,
  onChange,
  min,
  max,
  locale,
  dark,
}: Props): ReactElement {
  // Inline: the modal form relies on the module that patches/ unregisters.
  return (
    <DatePicker
      style={styles.wheel}
      accessibilityLabel={label}
      mode="date"
      // Noon is the same day on both sides of a clock change.
      date={(value ? moment(value, DAY) : moment()).hour(12).toDate()}
      minimumDate={min ? moment(min, DAY).toDate() : undefined}
      maximumDate={max ? moment(max, DAY).endOf('day').toDate() : undefined}
      locale={locale}
      theme={dark ? 'dark' : 'light'}
      onDateChange={date => onChange(moment(date).locale('en').format(DAY))}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
