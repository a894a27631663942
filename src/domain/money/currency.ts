import countryToCurrency from 'country-to-currency';

export const CURRENCY_CODES: ReadonlySet<string> = new Set(Object.values(countryToCurrency).sort());

/** Signs, and the currencies that share them with the best known first. */
const SIGNS: Readonly<Record<string, string>> = {
  '$ dollar dollars': `USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL BBD BMD BND BSD
    BZD CVE FJD GYD JMD KYD LRD MOP NAD NIO SBD SRD TOP TTD WST XCD`,
  'us$ u$s': 'USD',
  c$: 'CAD NIO',
  'ca$ can$': 'CAD',
  'a$ au$': 'AUD',
  nz$: 'NZD',
  hk$: 'HKD',
  's$ sg$': 'SGD',
  nt$: 'TWD',
  'mx$ mex$': 'MXN',
  r$: 'BRL',
  rd$: 'DOP',
  ec$: 'XCD',
  '€ euro euros': 'EUR',
  '£ ￡ pound pounds': 'GBP EGP FKP GIP LBP SDG SHP SSP SYP',
  'e£': 'EGP',
  '¥ ￥': 'JPY CNY',
  '円 jp¥ yen': 'JPY',
  元: 'CNY TWD HKD MOP',
  'cn¥ rmb yuan': 'CNY',
  '₩ ￦ 원': 'KRW KPW',
  '₹': 'INR',
  'rs ₨': 'INR PKR LKR NPR MUR SCR',
  kr: 'SEK NOK DKK ISK',
  'fr sfr': 'CHF',
  '₽ руб': 'RUB',
  '₴ грн': 'UAH',
  '₺ tl': 'TRY',
  '₫ đ': 'VND',
  '₪': 'ILS',
  '₱': 'PHP',
  '₦': 'NGN',
  '฿': 'THB',
  '₡': 'CRC',
  '₭': 'LAK',
  '₮': 'MNT',
  '₲': 'PYG',
  '₵ gh₵': 'GHS',
  '₸': 'KZT',
  '₼': 'AZN',
  '₾': 'GEL',
  '֏': 'AMD',
  '؋': 'AFN',
  '৳': 'BDT',
  '៛': 'KHR',
  '﷼ ریال ريال': 'IRR SAR OMR QAR YER',
  zł: 'PLN',
  kč: 'CZK',
  ft: 'HUF',
  lei: 'RON MDL',
  rp: 'IDR',
  rm: 'MYR',
  ksh: 'KES',
  'fcfa cfa': 'XOF XAF',
  cfpf: 'XPF',
  cg: 'XCG',
};

const SHARERS = new Map(
  Object.entries(SIGNS).flatMap(([signs, codes]) =>
    signs.split(' ').map((sign) => [sign, codes.split(/\s+/)] as const),
  ),
);

/** Codes that are words too, and so count only in capitals. */
const WORDS = /^(?:all|bob|cop|cup|gel|mad|mop|pen|rub|sos|top|try)$/i;

/**
 * The currency that a sign or code stands for. A shared sign means the first of `likely` that
 * uses it, or else the best known.
 */
export function currencyOfMark(mark: string, likely: readonly string[]): string | null {
  const code = mark.toUpperCase();
  if (CURRENCY_CODES.has(code)) return code === mark || !WORDS.test(mark) ? code : null;
  const sharers = SHARERS.get(mark.toLowerCase().replace(/\.$/, ''));
  return likely.find((currency) => sharers?.includes(currency)) ?? sharers?.[0] ?? null;
}
