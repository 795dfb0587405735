import type { Channel } from '@savings-rate/domain/records/alerts';
import { createTransport } from 'nodemailer';
import { PermanentFailure } from '../../../platform/jobs/tasks';
import type { Services } from '../../../services';
import type { Message } from '../notifier';
import { LocalNotifier } from './local';

/** Short enough that a silent mail server cannot hold up a shutdown. */
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** The mail server's own words are left out, as they often repeat the recipient's address. */
function rethrow(error: Error & { responseCode?: number; command?: string }): never {
  const { responseCode, command } = error;
  if (responseCode === undefined) throw error;
  const message = `The mail server answered ${responseCode} to ${command}`;
  throw responseCode >= 500 ? new PermanentFailure(message) : new Error(message);
}

/** Sends e-mail through the operator's SMTP server. The other channels stay local. */
export class SmtpNotifier extends LocalNotifier {
  constructor(
    services: Services,
    private readonly url: string,
  ) {
    super(services);
  }

  override delivers(channel: Channel): boolean {
    return channel === 'email';
  }

  override async send(channel: Channel, userId: string, message: Message): Promise<void> {
    if (!this.delivers(channel)) return super.send(channel, userId, message);
    const { ledgers, settings, log } = this.services;
    const { profile } = await ledgers.read(userId);
    // A password never travels in clear, also where someone on the way hides the offer of STARTTLS.
    const requireTLS = new URL(this.url).password !== '';
    await createTransport({ ...TIMEOUTS, url: this.url, requireTLS })
      .sendMail({
        from: settings.MAIL_FROM,
        to: profile.email,
        subject: message.title,
        text: message.body,
        messageId: `<${message.id}@savings-rate>`,
        headers: { 'auto-submitted': 'auto-generated' },
      })
      .catch(rethrow);
    log.info({ channel, topic: message.topic, userId }, 'Message sent');
  }
}
