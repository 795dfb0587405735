import { describe, expect, it } from 'vitest';
import { readExample, readExamples } from '../testing/examples';
import { BY_HOUSEHOLD } from './household';
import { MONEY_IN } from './moneyIn';
import { MONEY_OUT } from './moneyOut';
import { CHARGES, CREDITS, IN_OTHER_ACCOUNT } from './onCredit';
import { ON_ANY_ACCOUNT } from './wording';

const EXAMPLES = readExamples();
const PARTS = [BY_HOUSEHOLD, ON_ANY_ACCOUNT, MONEY_OUT, MONEY_IN, CHARGES, CREDITS, IN_OTHER_ACCOUNT];
const NAMES = ['returned', ...PARTS.flatMap((rules) => Object.keys(rules))];

it('has examples for exactly the rules of the table, each under a name of its own', () => {
  expect([...new Set(EXAMPLES.map(({ rule }) => rule))].sort()).toEqual([...NAMES].sort());
});

describe.each(NAMES)('%s', (name) => {
  it.each([
    ['decides its examples', false],
    ['leaves its counterexamples to other rules', true],
  ])('%s', (_, isCounterexample) => {
    const own = EXAMPLES.filter(
      (example) => example.rule === name && example.isCounterexample === isCounterexample,
    );
    expect(own).not.toEqual([]);
    for (const example of own) {
      const { rule, brief } = readExample(example);
      expect
        .soft([rule === name, brief], `${example.rows} (${rule})`)
        .toEqual([!isCounterexample, example.expected]);
    }
  });
});
