import { sumOf } from '@savings-rate/domain/common/money';
import { refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isZip } from '../../../import/formats/xlsx';
import { requireRoom } from '../../../ledger/limits';
import { redeemTicket } from '../../../platform/sessions/tickets';
import type { Services } from '../../../services';
import { declaredBytes, readForm, type Form } from './form';
import type { UploadQueue } from './uploadQueue';

/** A spreadsheet is compressed about this much. */
const ZIP_RATIO = 10;
/** An import goes over the rows that are stored too, each at about the cost of this much of a file. */
const BYTES_A_STORED_ROW = 20;

function hangUpSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const hangUp = (): void =>
    controller.abort(refusal('cancelled', 'The upload was cancelled.', 'L’envoi a été annulé.', 400));
  if (raw.destroyed) hangUp();
  else raw.once('close', hangUp);
  return controller.signal;
}

/** Receives an upload and runs the work on it in its turn. The signal fires if the client hangs up. */
export function admit<Result>(
  services: Services,
  queue: UploadQueue,
  reply: FastifyReply,
  work: (form: Form, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const request: FastifyRequest = reply.request;
  const { userId, socket } = request;
  const signal = hangUpSignal(reply);
  // Waiting in line is not idling. A body that stalls still ends at the request's own timeout.
  socket.setTimeout(0);
  return queue.run({
    userId,
    signal,
    bytes: declaredBytes(request),
    async receive() {
      const ledger = await services.ledgers.readAtOnce(userId);
      requireRoom(ledger, 'transaction', 1);
      const storedBytes = ledger.count('transaction') * BYTES_A_STORED_ROW;
      const form = await readForm(request);
      const fileBytes = sumOf(form.files, ({ bytes }) => bytes.length * (isZip(bytes) ? ZIP_RATIO : 1));
      return { received: form, weight: fileBytes + storedBytes };
    },
    async work(form) {
      // Its sign-in may have ended since the request began.
      await redeemTicket(services, (request.params as { ticket: string }).ticket);
      return work(form, signal);
    },
  });
}
