import multipart from '@fastify/multipart';
import { sumOf } from '@savings-rate/domain/common/money';
import { refusal } from '@savings-rate/domain/common/refusal';
import type { StatementsProblem, StatementsReply } from '@savings-rate/domain/linking/statements';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { Unanswered } from '../../import/accounts/questions';
import { prepareCategorizer } from '../../import/categorize/categorize';
import { readFiles } from '../../import/formats/readFiles';
import { isZip } from '../../import/formats/xlsx';
import { importFiles } from '../../import/importFiles';
import { requireRoom } from '../../ledger/limits';
import { localeOf } from '../../ledger/locale';
import { redeemTicket } from '../../platform/sessions/tickets';
import { declaredBytes, FORM_LIMITS, readForm } from './parts/form';
import { UploadQueue } from './parts/uploadQueue';

/** A spreadsheet is compressed about this much. */
const ZIP_RATIO = 10;
/** An import may go over the rows that are stored too, each at about the cost of this much of a file. */
const BYTES_A_STORED_ROW = 20;

const schema = {
  summary: 'Add statement files, or preview them',
  description:
    'Multipart: one or more `file` parts, and optionally `preview`, `removeSamples`, `skipRefused`, `accountId`, `accountName`, `accountType`, `currency`, `dateOrder`, `purchaseSign`, `signOverride` and `choices`. Answers 422 with a question or a refusal, and then stores nothing.',
  consumes: ['multipart/form-data'],
  params: z.object({ ticket: z.string() }),
};

function hangUpSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const hangUp = (): void =>
    controller.abort(refusal('cancelled', 'The upload was cancelled.', 'L’envoi a été annulé.', 400));
  if (raw.destroyed) hangUp();
  else raw.once('close', hangUp);
  return controller.signal;
}

export const statementsFeature: Feature = {
  onStart: async () => prepareCategorizer(),

  async routes(app, services) {
    await app.register(multipart, { limits: FORM_LIMITS });
    const queue = new UploadQueue();

    async function receive(
      request: FastifyRequest,
      ticket: string,
      signal: AbortSignal,
    ): Promise<StatementsReply> {
      signal.throwIfAborted();
      const ledger = await services.ledgers.readAtOnce(request.userId);
      requireRoom(ledger, 'transaction', 1);
      const form = await readForm(request);
      const { preview: isPreview, removeSamples, skipRefused, choices, ...common } = form.fields;
      const bytes = sumOf(form.files, ({ bytes }) => bytes.length * (isZip(bytes) ? ZIP_RATIO : 1));
      return queue.inTurn(bytes + ledger.count('transaction') * BYTES_A_STORED_ROW, signal, async () => {
        // Its sign-in may have ended since the request began.
        await redeemTicket(services, ticket);
        // The form gives up the bytes, so that they are freed once read.
        const files = await readFiles(form.files.splice(0), signal);
        signal.throwIfAborted();
        const openedFromId = request.ticket?.accountId;
        const upload = { files, common, choices, openedFromId, isPreview, removeSamples, skipRefused };
        return importFiles(services, request.userId, upload);
      });
    }

    app.post('/link/:ticket/statements', { config: { access: 'ticket' }, schema }, async (request, reply) => {
      const { userId, socket, params } = request;
      const signal = hangUpSignal(reply);
      // Waiting in line is not idling. A body that stalls still ends at the request's own timeout.
      socket.setTimeout(0);
      try {
        return await queue.admit(userId, declaredBytes(request), () =>
          receive(request, params.ticket, signal),
        );
      } catch (error) {
        if (!(error instanceof Unanswered)) throw error;
        const { code, text, question, status } = error;
        const message = text[await localeOf(services, request)];
        return reply.status(status).send({ code, message, question } satisfies StatementsProblem);
      }
    });
  },
};
