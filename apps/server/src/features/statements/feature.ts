import { setImmediate as nextTurn } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { sumOf } from '@savings-rate/domain/common/money';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { prepareCategorizer } from '../../import/categorize/categorize';
import type { Feature } from '../../feature';
import { localeOf } from '../../ledger/locale';
import type { StatementsProblem, StatementsReply } from '@savings-rate/domain/linking/statements';
import { admit } from './parts/admit';
import { FORM_LIMITS, type Form } from './parts/form';
import { importFiles } from '../../import/importFiles';
import { Unanswered } from '../../import/accounts/questions';
import { Readings } from './parts/readings';
import { UploadQueue } from './parts/uploadQueue';
import { requireRoom } from '../../ledger/limits';

const uploadSchema = {
  summary: 'Add statement files, or preview them',
  description:
    'Multipart: one or more `file` parts, and optionally `preview`, `removeSamples`, `skipRefused`, `accountId`, `accountName`, `accountType`, `currency`, `dateOrder`, `purchaseSign`, `signOverride` and `choices`. Answers 422 with a question or a refusal, and then stores nothing.',
  consumes: ['multipart/form-data'],
  params: z.object({ ticket: z.string() }),
};

export const statementsFeature: Feature = {
  async routes(app, services) {
    await app.register(multipart, { limits: FORM_LIMITS });
    const readings = new Readings();
    const queue = new UploadQueue();

    async function importForm(
      { userId, ticket }: FastifyRequest,
      form: Form,
      signal: AbortSignal,
    ): Promise<StatementsReply> {
      const { preview: isPreview, removeSamples, skipRefused, choices, ...common } = form.fields;
      const reading = readings.of(userId, form.files.splice(0), isPreview, signal);
      // This thread is idle while another reads a long file.
      const [files] = await Promise.all([reading, nextTurn().then(prepareCategorizer)]);
      signal.throwIfAborted();
      const openedFromId = ticket?.accountId;
      const upload = { files, common, choices, openedFromId, isPreview, removeSamples, skipRefused };
      const reply = await importFiles(services, userId, upload);
      const newCount = sumOf(reply.statements, (statement) => statement.newCount);
      if (isPreview) requireRoom(await services.ledgers.read(userId), 'transaction', newCount);
      return reply;
    }

    app.post(
      '/link/:ticket/statements',
      { config: { access: 'ticket' }, schema: uploadSchema },
      async (request, reply) => {
        try {
          return await admit(services, queue, reply, (form, signal) => importForm(request, form, signal));
        } catch (error) {
          if (!(error instanceof Unanswered)) throw error;
          const { code, text, question, status } = error;
          const problem: StatementsProblem = {
            code,
            message: text[await localeOf(services, request)],
            question,
          };
          return reply.status(status).send(problem);
        }
      },
    );
  },
};
