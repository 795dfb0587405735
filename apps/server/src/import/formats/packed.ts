import type { Localized } from '@savings-rate/domain/common/locale';
import { sumOf } from '@savings-rate/domain/common/money';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { readStatements } from './read';
import { aboutFile, tooMuchAtOnce } from './refusals';
import { MAX_UPLOAD_ROWS, type Statement } from './statement';

const ROWS_A_PIECE = 50;

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

/** Its rows are pieces of JSON, which can be opened in turns. */
export type PackedStatement = Omit<Statement, 'rows'> & { pieces: string[] };

interface PackedRefusal {
  code: string;
  text: Localized;
}

/** An upload's reading as it crosses threads: each file's statements or refusal, or one refusal for all. */
export type Packed = { files: (PackedStatement[] | PackedRefusal)[] } | PackedRefusal;

function pack({ rows, ...rest }: Statement): PackedStatement {
  const pieces = Array.from({ length: Math.ceil(rows.length / ROWS_A_PIECE) }, (_, at) =>
    JSON.stringify(rows.slice(at * ROWS_A_PIECE, (at + 1) * ROWS_A_PIECE)),
  );
  return { ...rest, pieces };
}

function refused({ code, text }: Refusal): PackedRefusal {
  return { code, text };
}

export async function readPacked(uploaded: readonly UploadedFile[]): Promise<Packed> {
  const files: (PackedStatement[] | PackedRefusal)[] = [];
  let rowCount = 0;
  for (const { name, bytes } of uploaded) {
    try {
      const statements = await readStatements(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
      rowCount += sumOf(statements, ({ rows }) => rows.length);
      if (rowCount > MAX_UPLOAD_ROWS) return refused(tooMuchAtOnce());
      files.push(statements.map(pack));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      files.push(refused(aboutFile(name, error)));
    }
  }
  return { files };
}
