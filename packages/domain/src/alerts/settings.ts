import type { Draft } from '../ledger/draft';
import type { AlertKind, AlertRule } from '../records/alerts';
import { OWN_ID } from '../records/fields';

// A rule's record exists only while it is on. One that is off waits in the profile.

type Records = Pick<Draft, 'get' | 'require'>;

function rulesOff(records: Records): AlertRule[] {
  return records.require('profile', OWN_ID).alertRulesOff ?? [];
}

function keepOff(draft: Draft, rules: AlertRule[]): void {
  const alertRulesOff = rules.length > 0 ? rules : undefined;
  draft.put('profile', { ...draft.require('profile', OWN_ID), alertRulesOff });
}

/** The rule as it is, or as it was when it was turned off. */
export function lastSettingsOf(records: Records, kind: AlertKind): AlertRule | undefined {
  return records.get('alertRule', kind) ?? rulesOff(records).find(({ id }) => id === kind);
}

export function turnOn(draft: Draft, rule: AlertRule): void {
  const stillOff = rulesOff(draft).filter(({ id }) => id !== rule.id);
  keepOff(draft, stillOff);
  draft.put('alertRule', rule);
}

export function turnOff(draft: Draft, kind: AlertKind): void {
  const rule = draft.get('alertRule', kind);
  if (!rule) return;
  keepOff(draft, [...rulesOff(draft), rule]);
  draft.remove('alertRule', kind);
}

function withoutTexts(rule: AlertRule): AlertRule {
  const others = rule.channels.filter((channel) => channel !== 'sms');
  return { ...rule, channels: others.length > 0 ? others : ['push'] };
}

/** Forgets the phone number. A rule that only sent text messages falls back to push. */
export function dropPhone(draft: Draft): void {
  draft.put('profile', { ...draft.require('profile', OWN_ID), phoneEnding: undefined });
  keepOff(draft, rulesOff(draft).map(withoutTexts));
  for (const rule of draft.all('alertRule')) draft.put('alertRule', withoutTexts(rule));
}
