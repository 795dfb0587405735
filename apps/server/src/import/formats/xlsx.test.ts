import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readStatements } from './read';
import { readFiles } from './readFiles';
import { MAX_UNPACKED_BYTES } from './xlsx';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A number in brackets is a date's day count. No cell has an address, as some banks write them. */
function cellOf(value) {
  if (Array.isArray(value)) return `<c s="1"><v>${value[0]}</v></c>`;
  return typeof value === 'number'
    ? `<c><v>${value}</v></c>`
    : `<c t="inlineStr"><is><t>${value}</t></is></c>`;
}

function workbook(sheets) {
  const each = (write) => Object.keys(sheets).map(write).join('');
  const rowsOf = (rows) =>
    typeof rows === 'string' ? rows : rows.map((row) => `<row>${row.map(cellOf).join('')}</row>`).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="s${at}" Type="${RELATIONS}/worksheet" Target="s${at}.xml"/>`)}<Relationship Id="f" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/s${at}.xml`,
        `<worksheet><sheetData>${rowsOf(rows)}</sheetData></worksheet>`,
      ]),
    ),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}

const TABLE = [
  ['November'],
  [],
  ['Date', 'Description', 'Debit', 'Credit'],
  [[46328.99], 'Café', 12.299999999, ''],
  [[46329], 'ACME', '', 1900],
];

test('a sheet reads like a CSV file, past a cover sheet, in a thread of its own', async () => {
  const [{ statements }] = await readFiles([
    { name: 'a.xlsx', bytes: workbook({ Cover: [['My budget']], Rows: TABLE }) },
  ]);
  expect(statements).toHaveLength(1);
  expect(statements[0].label).toBeUndefined();
  expect(statements[0].rows).toMatchObject([
    { date: '2026-11-02', description: 'Café', amountCents: 1230 },
    { date: '2026-11-03', description: 'ACME', amountCents: -190_000 },
  ]);
});

test('several sheets of transactions are accounts with the sheets’ names', async () => {
  const statements = await readStatements(workbook({ Chequing: TABLE, Visa: TABLE }));
  expect(statements.map(({ label }) => label)).toEqual(['Chequing', 'Visa']);
});

test('a bad row is refused with its sheet and line', async () => {
  const file = workbook({ Cover: [], Rows: [...TABLE, [[46330], 'ALDI', 'lots', '']] });
  await expect(readStatements(file)).rejects.toThrow('Rows: Line 6: “lots”');
});

test.each([
  ['a cell in the furthest column', 'file_too_large', '<row r="9000"><c r="XFD9000"><v>1</v></c></row>'],
  ['a row past any sheet', 'too_many_rows', '<row r="999999999"/>'],
])('%s is refused', async (_, code, rows) => {
  await expect(readStatements(workbook({ Rows: rows }))).rejects.toMatchObject({ code });
});

test('a small file that unpacks to a huge one is refused, also when it understates its size', async () => {
  const bomb = Buffer.from(zipSync({ 'a.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }));
  await expect(readStatements(bomb)).rejects.toMatchObject({ code: 'file_too_large' });
  const STATED_SIZE_AT = 22;
  bomb.writeUInt32LE(100, STATED_SIZE_AT);
  await expect(readStatements(bomb)).rejects.toMatchObject({ code: 'file_too_large' });
}, 60_000);

test('any other archive, or one that is cut short, is no statement', async () => {
  for (const file of [
    Buffer.from(zipSync({ 'a.csv': strToU8('a') })),
    workbook({ Rows: TABLE }).subarray(0, 500),
  ]) {
    await expect(readStatements(file)).rejects.toMatchObject({ code: 'not_a_statement' });
  }
});
