import { expect, test } from 'vitest';
import { formatterFor, type Formatter } from './format';

test.each<[(format: Formatter) => string, string, string]>([
  [(format) => format.money(123_456), '$1,234.56', '1_234,56_$'],
  [(format) => format.money(-5), '−$0.05', '−0,05_$'],
  [(format) => format.money(1250, { whole: true, signed: true }), '+$13', '+13_$'],
  [(format) => format.money(-49, { whole: true }), '$0', '0_$'],
  [(format) => format.money(1200, { currency: 'USD' }), 'US$12.00', '12,00_$_US'],
  [(format) => format.money(1200, { currency: 'EUR' }), 'EUR_12.00', '12,00_EUR'],
  [(format) => format.percent(-20), '−20.0%', '−20,0_%'],
  [(format) => format.percent(-0.04), '0.0%', '0,0_%'],
  [(format) => format.percent(null), '—', '—'],
  [(format) => format.month('2026-08', 'monthYear'), 'August 2026', 'août 2026'],
  [(format) => format.day('2026-11-01'), 'November 1', '1er novembre'],
  [(format) => format.day('2026-11-21'), 'November 21', '21 novembre'],
])('%# reads as its language writes it', (write, english, french) => {
  // An underscore stands for a no-break space.
  const written = (['en', 'fr-CA'] as const).map((locale) => write(formatterFor(locale, 'CAD')));
  expect(written.map((text) => text.replaceAll('\u00a0', '_'))).toEqual([english, french]);
});
