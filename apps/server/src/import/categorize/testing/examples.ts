import { readdirSync, readFileSync } from 'node:fs';
import type { RuledReading } from '../categorize';
import { briefly, readingsOf } from './readings';

export interface Example {
  rule: string;
  /** It looks as if the rule should decide it, but another does. */
  isCounterexample: boolean;
  rows: string;
  /** As `briefly` puts it. */
  expected: string;
}

const LINE = /^ {2}(not )?(.+?)(?: => (.+))?$/;
const ROW = /^(?:\[(.+?)\] )?(?:(\d\d-\d\d) )?([+-])(?:(\d+\.\d\d) )?(.+)$/;
const MASKS: Record<string, string> = { checking: '1111', credit: '2222', savings: '4444', other: '5555' };

/** Reads `rules/examples`, whose README gives the format. */
export function readExamples(): Example[] {
  const folder = new URL('../rules/examples/', import.meta.url);
  const texts = readdirSync(folder).flatMap((name) =>
    name.endsWith('.txt') ? readFileSync(new URL(name, folder), 'utf8') : [],
  );
  let [rule, usual] = ['', ''];
  return texts
    .join('\n')
    .split('\n')
    .flatMap((line) => {
      const [, not, rows, expected = usual] = LINE.exec(line) ?? [];
      if (rows) return { rule, isCounterexample: not !== undefined, rows, expected };
      if (line) [rule = '', usual = ''] = line.split(' => ');
      return [];
    });
}

/** The reading of an example's first row. */
export function readExample({ rows }: Pick<Example, 'rows'>): RuledReading & { brief: string } {
  const lines = rows.split(' | ').map((row) => {
    const [, account = 'checking', day = '11-10', sign, amount = '250.00', text] = ROW.exec(row) ?? [];
    const [type = '', ...more] = account.split(' ');
    return `account ${type} USD ${MASKS[type]} ${more.join(' ')}\n2026-${day} ${sign}${amount} ${text}`;
  });
  const [reading] = readingsOf(lines.join('\n')) as [RuledReading];
  return { ...reading, brief: briefly(reading) };
}
