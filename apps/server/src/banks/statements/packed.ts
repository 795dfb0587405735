import type { Localized } from '@savings-rate/domain/locale';
import { Refusal } from '@savings-rate/domain/refusal';
import { readStatements } from './read';
import type { Statement } from './statement';

const ROWS_A_PIECE = 50;

/** A file's reading as it crosses threads. Its rows are pieces of JSON, which can be opened in turns. */
export type Packed =
  | { statements: (Omit<Statement, 'rows'> & { pieces: string[] })[] }
  | { refusal: { code: string; text: Localized } };

export function readPacked(bytes: Uint8Array): Packed {
  try {
    const statements = readStatements(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    return {
      statements: statements.map(({ rows, ...rest }) => ({
        ...rest,
        pieces: Array.from({ length: Math.ceil(rows.length / ROWS_A_PIECE) }, (_, at) =>
          JSON.stringify(rows.slice(at * ROWS_A_PIECE, (at + 1) * ROWS_A_PIECE)),
        ),
      })),
    };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, text: error.text } };
    throw error;
  }
}
