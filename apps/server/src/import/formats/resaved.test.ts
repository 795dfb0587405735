import { isUtf8 } from 'node:buffer';
import { isDay } from '@savings-rate/domain/common/calendar';
import { Refusal } from '@savings-rate/domain/common/refusal';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readDate } from './dates';
import { fixture, FIXTURES, read, totalsOf } from './testing';

const textOf = (name) => iconv.decode(fixture(name), isUtf8(fixture(name)) ? 'utf8' : 'windows-1252');
const tableOf = (text) =>
  Papa.parse(text.trim(), { delimiter: /^[^,\n]*([;\t])/m.exec(text)?.[1] ?? ',' }).data;
const saved = (table, delimiter = ',') => Papa.unparse(table, { delimiter });
const eachCell = (text, change, delimiter?) =>
  saved(
    tableOf(text).map((row) => row.map(change)),
    delimiter,
  );
const eachDate = (text, write) =>
  eachCell(text, (cell) => {
    const day = readDate(cell.trim())?.mdy;
    return day ? write(...day.split('-')) : cell;
  });
const isAmount = (cell) => /^-?\d+\.\d+$/.test(cell);

const FORMS = {
  semicolons: (text) => saved(tableOf(text), ';'),
  tabs: (text) => saved(tableOf(text), '\t'),
  'decimal commas': (text) => eachCell(text, (cell) => (isAmount(cell) ? cell.replace('.', ',') : cell), ';'),
  'accounting amounts': (text) =>
    eachCell(text, (cell) => (isAmount(cell) ? `$${cell}`.replace(/^\$-(.*)/, '($$$1)') : cell)),
  'dropped zeros': (text) =>
    eachCell(text, (cell) => (/^-?[\d.]+$/.test(cell) ? String(Number(cell)) : cell)),
  'ISO dates with times': (text) => eachDate(text, (year, month, day) => `${year}-${month}-${day} 00:00:00`),
  'month names': (text) => eachDate(text, (year, _, day) => `${Number(day)}-Nov-${year.slice(2)}`),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'a title and empty rows': (text) =>
    saved([['My statement, November'], [''], ...tableOf(text).flatMap((row) => [row, ['', '']])]),
  'a totals line': (text) => saved([...tableOf(text), ['Total', '', '-123.45', '-123.45', '-123.45']]),
  'padded rows': (text) => saved(tableOf(text).map((row) => [...row, '', ''])),
  'old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'UTF-16': (text) => iconv.encode(text, 'utf16'),
  'Windows-1252': (text) => iconv.encode(text, 'windows-1252'),
};

// A spreadsheet would show its stray quotes as more columns.
const CSV_FIXTURES = FIXTURES.filter(([name]) => name.endsWith('.csv') && !name.includes('quotes'));

test.each(Object.entries(FORMS))('files read the same with %s', (_, resave) => {
  for (const [name, expected] of CSV_FIXTURES) {
    const outcome = () => {
      const statements = read(resave(textOf(name)), expected.accountType);
      return {
        name,
        ...totalsOf(statements),
        asks: statements.some((own) => own.dateDoubt ?? own.signDoubt),
      };
    };
    expect(outcome, name).not.toThrow();
    expect.soft({ name, ...expected, asks: false }).toMatchObject(outcome());
  }
});

const damage = fc.record({
  place: fc.double({ min: 0, max: 1, noNaN: true }),
  removed: fc.oneof(fc.nat(3), fc.nat(2000)),
  put: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom('"', ',', '\n', '<', '>', '&', '-', '\0', '<!--', '</OFX>', '9'.repeat(30)),
  ),
});

test('a damaged file is refused with a cause, or reads as valid rows', () => {
  const property = fc.property(
    fc.constantFrom(...FIXTURES),
    fc.array(damage, { minLength: 1, maxLength: 4 }),
    ([name, { accountType }], damages) => {
      const bytes = damages.reduce((whole, { place, removed, put }) => {
        const at = Math.floor(place * whole.length);
        return Buffer.concat([whole.subarray(0, at), Buffer.from(put), whole.subarray(at + removed)]);
      }, fixture(name));
      let statements;
      try {
        statements = read(bytes, accountType, { dateOrder: 'dmy' });
      } catch (error) {
        return error instanceof Refusal;
      }
      return statements
        .flatMap(({ rows }) => rows)
        .every((row) => isDay(row.date) && Number.isSafeInteger(row.amountCents) && row.description !== '');
    },
  );
  expect(() => fc.assert(property, { seed: 20261127, numRuns: 1500 })).not.toThrow();
});

test('a row whose date or amount is spoiled is never left out silently', () => {
  const property = fc.property(fc.constantFrom(...CSV_FIXTURES), fc.nat(), ([name, expected], pick) => {
    const text = textOf(name);
    const places = [...text.matchAll(/\d\.\d|\d[-/]\d\d[-/]/g)];
    const at = places[pick % places.length]?.index ?? 0;
    try {
      return totalsOf(read(`${text.slice(0, at + 1)}?${text.slice(at + 1)}`)).rows === expected.rows;
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  expect(() => fc.assert(property, { seed: 20261127, numRuns: 1000 })).not.toThrow();
});

test('an OFX file that is cut anywhere before its last row ends is refused', () => {
  const bytes = fixture('ofx-xml-card.qfx');
  for (let end = 0; end < bytes.indexOf('</BANKTRANLIST>'); end += 7) {
    expect(() => read(bytes.subarray(0, end)), String(end)).toThrow(Refusal);
  }
});
