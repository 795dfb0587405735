import type { z } from 'zod';
import type { Change } from '../ledger/change';
import { applyAfterChange } from '../ledger/afterChange';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import { parseOrRefuse } from '../common/refusal';
import { requirePro } from '../account/tiers';
import { accountEdits } from './accounts';
import { adviceEdits } from './advice';
import { alertEdits } from './alerts';
import { budgetEdits } from './budget';
import { claimed, type EditDefinition } from './define';
import { goalEdits } from './goals';
import { layoutEdits } from './layout';
import { noticeEdits } from './notices';
import { partEdits } from './parts';
import { profileEdits } from './profile';
import { recurringEdits } from './recurring';
import { transactionEdits } from './transactions';

/** Every edit. Each is a route of the server and can wait in a device's queue, under this name. */
export const EDITS = {
  ...accountEdits,
  ...adviceEdits,
  ...alertEdits,
  ...budgetEdits,
  ...goalEdits,
  ...layoutEdits,
  ...noticeEdits,
  ...partEdits,
  ...profileEdits,
  ...recurringEdits,
  ...transactionEdits,
};

export type EditName = keyof typeof EDITS;
export type EditInput<Name extends EditName> = z.input<(typeof EDITS)[Name]['input']>;
export type Edit = { [Name in EditName]: { name: Name; input: EditInput<Name> } }[EditName];

/** Checks an edit as of `now`, when it was made, and writes its effect to a draft. Throws a Refusal. */
export function draftEdit(draft: Draft, name: EditName, rawInput: unknown, now: number): void {
  const definition: EditDefinition = EDITS[name];
  const input = parseOrRefuse(definition.input, rawInput);
  if (definition.needsPro?.(input)) requirePro(draft.ledger, now);
  if (definition.claimsOwnFields || definition.method === 'POST') return definition.effect(draft, input, now);

  const { method, url, body } = requestFor({ name, input } as Edit);
  if (method === 'PATCH') {
    const inPath = Object.entries(input).filter(([field]) => !(field in body));
    definition.effect(draft, { ...Object.fromEntries(inPath), ...claimed(draft, url, body) }, now);
  } else if (draft.claim(url)) definition.effect(draft, input, now);
}

/** All that an edit changes. The ledger stays as it is. */
export function changesOfEdit(ledger: Ledger, { name, input }: Edit, now: number): Change[] {
  const draft = new Draft(ledger);
  draftEdit(draft, name, input, now);
  applyAfterChange(draft);
  return draft.changes();
}

/** The header in which a queued edit says when it was made, by the server's clock. */
export const MADE_AT_HEADER = 'edit-made-at';

export interface EditRequest {
  method: EditDefinition['method'];
  url: string;
  body: Record<string, unknown>;
}

export function pathFieldsOf({ path }: EditDefinition): string[] {
  return [...path.matchAll(/:(\w+)/g)].map(([, field = '']) => field);
}

/** The HTTP request that carries an edit. */
export function requestFor({ name, input }: Edit): EditRequest {
  const definition: EditDefinition = EDITS[name];
  const fields: Record<string, unknown> = input;
  const inPath = pathFieldsOf(definition);
  return {
    method: definition.method,
    url: definition.path.replace(/:(\w+)/g, (_, field: string) => encodeURIComponent(String(fields[field]))),
    body: Object.fromEntries(Object.entries(fields).filter(([field]) => !inPath.includes(field))),
  };
}
