import { randomUUID } from 'node:crypto';
import type { SignedIn, SignUpInput } from '@savings-rate/domain/account/credentials';
import { requestFor, type Edit, type EditInput, type EditName } from '@savings-rate/domain/edits/edits';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests look into replies freely
  body: any;
}

export async function call(
  url: string | URL,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
  signal?: AbortSignal,
): Promise<Reply> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(url, {
    method,
    signal,
    body: isJson ? JSON.stringify(body) : body,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
  });
  const text = Buffer.from(await reply.arrayBuffer()).toString();
  const hasJson = reply.headers.get('content-type')?.includes('json');
  return { status: reply.status, headers: reply.headers, text, body: hasJson ? JSON.parse(text) : undefined };
}

export function succeeded(reply: Reply): Reply {
  if (reply.status >= 300)
    throw new Error(`The server answered ${reply.status}: ${reply.text.slice(0, 300)}`);
  return reply;
}

/** A signed-in client of a running server, with a synced copy like a device's. */
export class TestUser {
  private copy = new Ledger();
  private cursor = '';

  constructor(
    public serverUrl: string,
    readonly id: string,
    public token: string,
    readonly login: { email: string; password: string },
  ) {}

  static async signUp(serverUrl: string, fields: Partial<SignUpInput> = {}): Promise<TestUser> {
    const { email = `${randomUUID()}@example.com`, password = 'correct horse battery' } = fields;
    const input = {
      locale: 'en',
      homeCurrency: 'USD',
      timeZone: 'America/Toronto',
      ...fields,
      email,
      password,
    };
    const { token, userId } = succeeded(await call(`${serverUrl}/auth/sign-up`, 'POST', input))
      .body as SignedIn;
    return new TestUser(serverUrl, userId, token, { email, password });
  }

  /** Takes a new token and keeps the copy, as a device does when its sign-in has ended. */
  async signIn(): Promise<void> {
    const reply = succeeded(await call(`${this.serverUrl}/auth/sign-in`, 'POST', this.login));
    this.token = (reply.body as SignedIn).token;
  }

  call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> {
    return call(new URL(path, this.serverUrl), method, body, {
      authorization: `Bearer ${this.token}`,
      ...headers,
    });
  }

  edit<Name extends EditName>(
    name: Name,
    input: EditInput<Name>,
    key: string = randomUUID(),
  ): Promise<Reply> {
    const { method, url, body } = requestFor({ name, input } as Edit);
    return this.call(method, url, body, { 'idempotency-key': key });
  }

  /** Fetches one page into the copy. */
  async syncPage(): Promise<SyncPage> {
    const page = succeeded(await this.call('GET', `/sync?cursor=${this.cursor}`)).body as SyncPage;
    if (page.reset) this.copy = new Ledger();
    this.copy.apply(page.changes);
    this.copy.rates = page.rates ?? this.copy.rates;
    this.cursor = page.cursor;
    return page;
  }

  /** The copy, brought up to date. */
  async sync(): Promise<Ledger> {
    while ((await this.syncPage()).wholeFrom !== null);
    return this.copy;
  }

  /** Sends a statement file as the link page does. */
  async upload(
    name: string,
    content: string | Uint8Array | Blob,
    fields: Record<string, string> = {},
    signal?: AbortSignal,
  ): Promise<Reply> {
    const { url } = succeeded(await this.call('POST', '/links/start', {})).body as { url: string };
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.append(field, value);
    form.append('file', new Blob([content]), name);
    return call(`${url}/statements`, 'POST', form, {}, signal);
  }
}
