import { setImmediate as nextTurn } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { idField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';
import { prepareCategorizer } from '../../import/categorize/categorize';
import type { Feature } from '../../feature';
import { localeOf } from '../../platform/http/errors';
import type { StatementsProblem } from '../../import/contract';
import { FORM_LIMITS, readForm } from './parts/form';
import { importFiles } from '../../import/importFiles';
import { Unanswered } from '../../import/accounts/questions';
import { Readings } from './parts/readings';
import { undoLastImport } from '../../import/undo';

const uploadSchema = {
  summary: 'Add statement files, or preview them',
  description:
    'Multipart: one or more `file` parts, and optionally `preview`, `removeSamples`, `accountId`, `accountName`, `accountType`, `currency`, `dateOrder`, `purchaseSign` and `choices`. Answers 422 with a question or a refusal, and then stores nothing.',
  consumes: ['multipart/form-data'],
  params: z.object({ ticket: z.string() }),
};

const undoSchema = {
  summary: 'Undo the last import into an account',
  params: z.object({ id: idField }),
  response: { 200: z.object({ removedCount: z.int(), accountRemoved: z.boolean() }) },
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
        const { preview: isPreview, removeSamples, choices, ...common } = form.fields;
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

    app.delete('/accounts/:id/last-import', { schema: undoSchema }, ({ userId, params }) =>
      undoLastImport(services, userId, params.id),
    );
  },
};
