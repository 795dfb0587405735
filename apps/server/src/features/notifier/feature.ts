import { lapsedNotices } from '@savings-rate/domain/alerts/notices';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { doneSchema } from '../../platform/http/openApi';
import { SetupError } from '../../platform/settings';
import { delivery, notifierOf } from './notify';

const deviceSchema = z.strictObject({
  platform: z.enum(['ios', 'android', 'web']),
  pushToken: z.string().max(500).optional(),
});

export const notifierFeature: Feature = {
  checkSettings({ SMTP_URL, MAIL_FROM }) {
    if (SMTP_URL && !MAIL_FROM) throw new SetupError('SMTP_URL needs MAIL_FROM, the address to send from.');
  },
  tasks: [delivery],
  routes(app, services) {
    const schema = {
      summary: 'Register a device for push',
      body: deviceSchema,
      response: { 200: doneSchema },
    };
    app.post('/devices', { schema }, async ({ userId, body }) => {
      await notifierOf(services).registerDevice(userId, body);
      return {};
    });
  },

  async onSync({ ledgers, clock }, userId) {
    const ledger = await ledgers.read(userId);
    const lapsed = lapsedNotices(ledger, ledger.today(clock()));
    if (lapsed.length === 0) return;
    await ledgers.write(userId, ({ draft }) => lapsed.forEach(({ id }) => draft.remove('notice', id)));
  },
};
