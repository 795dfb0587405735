import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export interface Mail {
  to: string[];
  /** Headers and body, with quoted-printable undone. */
  text: string;
}

export interface MailServer {
  url: string;
  received: Mail[];
  stop(): Promise<void>;
  /** Listens again on the same port. */
  start(): Promise<void>;
}

function readable(raw: string): string {
  const bytes = raw
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

/** A real SMTP server on a free port, closed when the test ends. */
export async function startMailServer(options: SMTPServerOptions = {}): Promise<MailServer> {
  const received: Mail[] = [];
  let port = 0;
  let running: SMTPServer | undefined;

  async function start(): Promise<void> {
    running = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onData(stream, { envelope }, done) {
        void text(stream).then((raw) => {
          received.push({ to: envelope.rcptTo.map(({ address }) => address), text: readable(raw) });
          done();
        });
      },
      ...options,
    });
    running.listen(port, '127.0.0.1');
    await once(running.server, 'listening');
    ({ port } = running.server.address() as AddressInfo);
  }

  async function stop(): Promise<void> {
    await new Promise<void>((resolve) => (running ? running.close(() => resolve()) : resolve()));
    running = undefined;
  }

  await start();
  onTestFinished(stop);
  return { url: `smtp://127.0.0.1:${port}`, received, start, stop };
}
