import type { DecimalMark } from '@kith/protocol';
import { formatNumber } from '../i18n/format';

export const decimalMark = (): DecimalMark =>
  formatNumber(1.5).includes(',') ? ',' : '.';

/** A stored decimal, as it stands in a field. */
export const editableDecimal = (value: string | null | undefined): string =>
  value?.replace('.', decimalMark()) ?? '';

/** Only the whole part passes through a number, so no digit is rounded away. */
export function formatDecimal(value: string): string {
  const [whole, fraction] = value.split('.');
  const grouped = formatNumber(Number(whole));
  return fraction ? grouped + decimalMark() + fraction : grouped;
}

export const formatAmount = (value: string, unit: string): string =>
  `${formatDecimal(value)} ${unit}`.trim();

export function formatPrice(price: string, currency: string | null): string {
  if (!currency) return formatDecimal(price);
  const typed = price.split('.')[1]?.length ?? 0;
  const digits = typed === 1 ? 2 : typed;
  return formatNumber(Number(price), {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}
