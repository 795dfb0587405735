import { ACCOUNT_TYPES } from '@savings-rate/domain/records/banking';
import { currencyField, idField } from '@savings-rate/domain/records/fields';
import { parseOrRefuse, Refusal, refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { cleanText } from '../../../import/formats/descriptions';
import { aboutFile, tooLarge, tooMuchAtOnce } from '../../../import/formats/refusals';
import { MAX_FILE_BYTES, type UploadedFile } from '../../../import/formats/statement';

const MOST_FILES = 60;
/** Room in the body for the fields and the parts' headers. */
const FORM_BYTES = 256 * 1024;
export const FORM_LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: MOST_FILES + 1,
  fields: 20,
  fieldSize: FORM_BYTES,
};

const choiceSchema = z.object({
  accountId: idField.optional(),
  accountName: z.string().transform(cleanText).pipe(z.string().min(1).max(100)).optional(),
  accountType: z.enum(ACCOUNT_TYPES).optional(),
  currency: z.string().toUpperCase().pipe(currencyField).optional(),
  dateOrder: z.enum(['mdy', 'dmy']).optional(),
  purchaseSign: z.enum(['positive', 'negative']).optional(),
  signOverride: z.enum(['positive', 'negative']).optional(),
});

function fromJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return text;
  }
}

const fieldsSchema = z.strictObject({
  ...choiceSchema.shape,
  preview: z.stringbool().default(false),
  removeSamples: z.stringbool().default(false),
  skipRefused: z.stringbool().default(false),
  choices: z.preprocess(fromJson, z.record(z.string(), choiceSchema)).default({}),
});

export interface Form {
  fields: z.output<typeof fieldsSchema>;
  files: UploadedFile[];
}

async function readParts(request: FastifyRequest): Promise<{ values: object; files: UploadedFile[] }> {
  const values = new Map<string, unknown>();
  const files: UploadedFile[] = [];
  let size = 0;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      // A form's empty field is one that was not filled in.
      if (String(part.value).trim()) values.set(part.fieldname, part.value);
      continue;
    }
    if (files.length === MOST_FILES) {
      const french = `Ajoutez au plus ${MOST_FILES} fichiers à la fois.`;
      throw refusal('too_many_files', `Add at most ${MOST_FILES} files at a time.`, french);
    }
    const name = part.filename ?? '';
    const chunks: Buffer[] = [];
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if ((size += chunk.length) > MAX_FILE_BYTES) throw tooMuchAtOnce();
      chunks.push(chunk);
    }
    if (part.file.truncated) throw aboutFile(name, tooLarge());
    files.push({ name, bytes: Buffer.concat(chunks) });
  }
  return { values: Object.fromEntries(values), files };
}

/** The most that an upload can hold. One that says it is too large is refused unread. */
export function declaredBytes({ headers }: FastifyRequest): number {
  const bytes = Number(headers['content-length'] ?? MAX_FILE_BYTES);
  if (bytes > MAX_FILE_BYTES + FORM_BYTES) throw tooMuchAtOnce();
  return bytes;
}

/** The files and fields of an upload. The files are held in memory only. */
export async function readForm(request: FastifyRequest): Promise<Form> {
  const { values, files } = await readParts(request).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw refusal(
      'bad_upload',
      'The upload did not arrive as a whole multipart form. Try again.',
      'L’envoi n’est pas arrivé sous forme de formulaire complet. Réessayez.',
      400,
    );
  });
  if (files.length === 0)
    throw refusal('no_file', 'Choose a statement file.', 'Choisissez un fichier de relevé.');
  return { fields: parseOrRefuse(fieldsSchema, values), files };
}
