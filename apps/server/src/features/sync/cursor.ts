import { z } from 'zod';

const cursorSchema = z.object({
  epoch: z.string(),
  head: z.int().min(0),
  /** The months before this `month` column are still to send. Absent once the copy is complete. */
  before: z.int().min(0).max(9_999_999).optional(),
  rates: z.string(),
});

/** What a device has. */
type Cursor = z.infer<typeof cursorSchema>;

export function writeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** A cursor that cannot be read is as good as none: the device starts over. */
export function readCursor(text: string | undefined): Cursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text ?? '', 'base64url').toString()));
  } catch {
    return undefined;
  }
}
