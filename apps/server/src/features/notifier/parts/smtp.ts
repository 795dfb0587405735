import type { Channel } from '@savings-rate/domain/records/alerts';
import { createTransport } from 'nodemailer';
import type { Services } from '../../../services';
import type { Message } from '../notifier';
import { LocalNotifier } from './local';

/** Short enough that a silent mail server cannot hold up a shutdown. */
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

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
    await createTransport({ ...TIMEOUTS, url: this.url }).sendMail({
      from: settings.MAIL_FROM,
      to: profile.email,
      subject: message.title,
      text: message.body,
      messageId: `<${message.id}@savings-rate>`,
      headers: { 'auto-submitted': 'auto-generated' },
    });
    log.info({ channel, topic: message.topic, userId }, 'Message sent');
  }
}
