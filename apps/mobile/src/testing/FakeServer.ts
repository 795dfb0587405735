import type { Change } from '@savings-rate/domain/ledger/change';
import type { EditDefinition } from '@savings-rate/domain/edits/define';
import { changesOfEdit, EDITS, pathFieldsOf, type Edit } from '@savings-rate/domain/edits/edits';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import { notFound, Refusal } from '@savings-rate/domain/common/refusal';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type Body = Record<string, unknown>;

export interface Call {
  /** Such as `POST /links/start`. */
  route: string;
  body: Body;
}

function editFor({ route, body }: Call): Edit {
  for (const [name, definition] of Object.entries<EditDefinition>(EDITS)) {
    const match = new RegExp(`^${definition.method} ${definition.path.replace(/:\w+/g, '([^/]+)')}$`).exec(
      route,
    );
    if (!match) continue;
    const inPath = pathFieldsOf(definition).map((field, at) => [
      field,
      decodeURIComponent(match[at + 1] ?? ''),
    ]);
    return { name, input: { ...body, ...Object.fromEntries(inPath) } } as Edit;
  }
  throw notFound();
}

/** Answers the app's requests from a ledger in memory, with the domain's own edits. */
export class FakeServer {
  readonly ledger = new Ledger();
  readonly calls: Call[] = [];
  readonly appliedEdits: Edit[] = [];
  now = TEST_NOW;
  reachable = true;
  private readonly log: Change[] = [];
  private readonly usedKeys = new Set<unknown>();
  private readonly routes = new Map<string, (body: Body) => unknown>();

  constructor(changes: Change[]) {
    this.change(changes);
    this.on('POST /links/refresh', () => ({}));
    this.on('POST /auth/sign-out', () => ({}));
  }

  /** Answers a route with what the handler returns, or with the Refusal that it throws. */
  on(route: string, handler: (body: Body) => unknown): void {
    this.routes.set(route, handler);
  }

  /** As a bank or another device would. */
  change(changes: Change[]): void {
    const stored = JSON.parse(JSON.stringify(changes)) as Change[];
    this.ledger.apply(stored);
    this.log.push(...stored);
  }

  page(cursor: string | undefined): SyncPage {
    const changes = this.log.slice(Number(cursor ?? 0));
    return {
      cursor: String(this.log.length),
      reset: cursor === undefined,
      changes,
      wholeFrom: null,
      now: this.now,
    };
  }

  applyOnce(call: Call, key: unknown): object {
    if (this.usedKeys.has(key)) return {};
    const edit = editFor(call);
    this.change(changesOfEdit(this.ledger, edit, this.now));
    this.appliedEdits.push(edit);
    this.usedKeys.add(key);
    return {};
  }

  /** An adapter for axios. */
  async answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const call = { route, body: JSON.parse((config.data as string | undefined) ?? '{}') as Body };
    const reply = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data,
    });
    const handler = this.routes.get(route);
    this.calls.push(call);
    try {
      if (handler) return reply(200, await handler(call.body));
      if (route === 'GET /sync') return reply(200, this.page((config.params as { cursor?: string }).cursor));
      return reply(200, this.applyOnce(call, config.headers['Idempotency-Key']));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const message = error.text[config.headers['Accept-Language'] === 'fr-CA' ? 'fr-CA' : 'en'];
      throw new AxiosError(
        message,
        undefined,
        config,
        undefined,
        reply(error.status, { code: error.code, message }),
      );
    }
  }
}
