import { setImmediate as nextTurn } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { prepareCategorizer } from '../../import/categorize/categorize';
import type { Feature } from '../../feature';
import { localeOf } from '../../ledger/locale';
import type { StatementsProblem } from '@savings-rate/domain/linking/statements';
import { FORM_LIMITS, readForm } from './parts/form';
import { importFiles } from '../../import/importFiles';
import { Unanswered } from '../../import/accounts/questions';
import { Readings } from './parts/readings';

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

    app.post(
      '/link/:ticket/statements',
      { config: { access: 'ticket' }, schema: uploadSchema },
      async (request, reply) => {
        const form = await readForm(request);
        const { preview: isPreview, removeSamples, skipRefused, choices, ...common } = form.fields;
        const reading = readings.of(request.userId, form.files.splice(0), isPreview);
        // This thread is idle while another reads a long file.
        const [files] = await Promise.all([reading, nextTurn().then(prepareCategorizer)]);
        const openedFromId = request.ticket?.accountId;
        try {
          return await importFiles(services, request.userId, {
            files,
            common,
            choices,
            openedFromId,
            isPreview,
            removeSamples,
            skipRefused,
          });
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
