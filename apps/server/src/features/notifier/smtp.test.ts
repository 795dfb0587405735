import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, test, vi } from 'vitest';
import { startMailServer } from '../../testing/mailServer';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';

/** Asks for a message, and gives it three days to arrive. Returns the log. */
async function sendThrough(SMTP_URL: string) {
  const server = await startTestServer({ env: { SMTP_URL } });
  await server.signUp({ email: 'quokka@example.com' });
  await call(`${server.url}/auth/reset-code`, 'POST', { email: 'quokka@example.com' });
  for (let day = 0; day < 3; day += 1, server.clock.now += DAY_MS) await server.services.runner.runDue();
  return server.logLines.join('');
}

test.each([
  ['does not offer STARTTLS', ['STARTTLS'], []],
  ['offers STARTTLS', [], [true]],
])('a mail server that %s never gets the password in clear', async (_, disabledCommands, expected) => {
  const wereSecure: boolean[] = [];
  const onAuth: SMTPServerOptions['onAuth'] = (_auth, { secure }, done) => {
    wereSecure.push(secure);
    done(null, { user: 'rate' });
  };
  const mail = await startMailServer({ disabledCommands, allowInsecureAuth: true, onAuth });
  // The stand-in's certificate is its own.
  await sendThrough(`${mail.url.replace('//', '//rate:hunter2@')}?tls.rejectUnauthorized=false`);
  expect(wereSecure).toEqual(expected);
  expect(mail.received).toHaveLength(expected.length);
});

test.each([
  [550, 1],
  [451, 3],
])(
  'a message refused with %i is tried %i times, and its address is not logged',
  async (responseCode, tries) => {
    const onRcptTo = vi.fn(({ address }, _session, done) =>
      done(Object.assign(new Error(`<${address}> is refused`), { responseCode })),
    );
    const log = await sendThrough((await startMailServer({ onRcptTo })).url);
    expect(onRcptTo).toHaveBeenCalledTimes(tries);
    expect(log).toContain(`answered ${responseCode}`);
    expect(log).not.toMatch(/quokka|Message sent/);
  },
);

test('a mail server without a sender stops the start', async () => {
  const env = { SMTP_URL: (await startMailServer()).url, MAIL_FROM: '' };
  await expect(startTestServer({ env })).rejects.toThrow(/needs MAIL_FROM/);
});
