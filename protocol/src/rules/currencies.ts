/** The currencies that go by each sign, the best known first. */
const BY_SIGN = new Map(
  Object.entries({
    '€': 'EUR',
    $: 'USD ARS AUD CAD CLP COP CUP DOP HKD MXN NZD SGD TWD UYU',
    US$: 'USD',
    R$: 'BRL',
    '£': 'GBP',
    '¥': 'JPY CNY',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₴': 'UAH',
    '₺': 'TRY',
    '₪': 'ILS',
    '₦': 'NGN',
    '₱': 'PHP',
    '₫': 'VND',
    '฿': 'THB',
    '₡': 'CRC',
    '₲': 'PYG',
    'S/': 'PEN',
    ZŁ: 'PLN',
    KČ: 'CZK',
    KR: 'SEK NOK DKK ISK',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

/** The code for a typed sign, which is the writer's `own` currency if that goes by it. Other text stays. */
export function currencyOf(typed: string, own?: string): string {
  const text = typed.normalize('NFKC').trim();
  const codes = BY_SIGN.get(text.toUpperCase());
  return codes?.find(code => code === own) ?? codes?.[0] ?? text;
}
