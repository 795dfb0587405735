import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../../platform/http/limits';
import { startMailServer } from '../../testing/mailServer';
import { startTestServer } from '../../testing/testServer';

type Relay = (sender: Socket, mailServer: Socket) => void;

const faithful: Relay = (sender, mailServer) => sender.pipe(mailServer).pipe(sender);

/** An alert by e-mail that waits to be sent. Its first connection to the mail server goes through `faulty`. */
async function alertThrough(faulty: Relay) {
  const mail = await startMailServer();
  const connections: Socket[] = [];
  const relay = createServer((sender) => {
    const mailServer = connect(Number(new URL(mail.url).port), '127.0.0.1');
    for (const socket of [sender, mailServer]) socket.on('error', () => undefined).resume();
    sender.on('close', () => mailServer.end());
    (connections.push(sender) === 1 ? faulty : faithful)(sender, mailServer);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  const SMTP_URL = `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const server = await startTestServer({ env: { SMTP_URL } });
  const user = await server.signUp();
  await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 10_000, channels: ['email'] });
  await server.addRows(user, [['2026-11-26', -250, 'HARBOUR BIKES']], {}, true);

  async function waitTwoHours() {
    for (let hour = 0; hour < 2; hour += 1) {
      server.clock.now += 60 * MINUTE_MS;
      await server.services.runner.runDue();
    }
  }
  return { server, user, mail, connections, waitTwoHours };
}

test('a mail server that hangs holds up no import or sync, and the alert goes once it answers', async () => {
  const { server, user, mail, connections, waitTwoHours } = await alertThrough(() => undefined);
  const sending = server.services.runner.runDue();
  await expect.poll(() => connections).toHaveLength(1);
  await server.addRows(user, [['2026-11-27', -5, 'TEA']], {}, true);
  expect((await user.sync()).count('transaction')).toBe(2);
  expect(connections[0].closed).toBe(false);

  await sending;
  expect(mail.received).toEqual([]);
  await waitTwoHours();
  expect(mail.received).toMatchObject([{ text: expect.stringContaining('$250.00 went out') }]);
});

test('an alert whose acceptance is lost goes once more, under the same Message-ID', async () => {
  const { server, mail, waitTwoHours } = await alertThrough((sender, mailServer) => {
    sender.pipe(mailServer);
    mailServer.on('data', (reply) => (reply.includes('queued') ? sender.destroy() : sender.write(reply)));
  });
  await server.services.runner.runDue();
  await waitTwoHours();
  const ids = mail.received.map(({ text }) => /^Message-ID:\s+(\S+)/im.exec(text)[1]);
  expect(ids).toEqual([ids[0], ids[0]]);
});
