import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import * as z from 'zod';
import { OperatorError } from '../operatorError';

// A backup is gzipped lines of JSON: a header, batches of rows with parents before children, and an
// end mark. Every later release must go on reading each format version ever written.
export const FORMAT = 'school-check-backup';
export const FORMAT_VERSION = 1;

const signature = z.object({ format: z.literal(FORMAT), formatVersion: z.int() });
const headerSchema = signature.extend({
  /** The schema that the rows fit. */
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
});
const batchSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });
const endSchema = z.object({ totalRows: z.int() });

export type Header = z.infer<typeof headerSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type EndMark = z.infer<typeof endSchema>;

export interface Contents extends Header {
  /** Tables with no rows are left out. */
  rowsByTable: Record<string, number>;
}

/** Not readline, which also breaks at U+2028, a character that names and messages may hold. */
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let rest = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop()!;
    yield* lines;
  }
  if (rest) yield rest;
}

function parseHeader(file: string, entry: unknown): Header {
  if (signature.parse(entry).formatVersion > FORMAT_VERSION) {
    throw new OperatorError(
      `${file} comes from a newer release of School Check than this one. Install that release or a later one.`,
    );
  }
  return headerSchema.parse(entry);
}

/** Gives the header and then the batches. It throws, at the latest at the end, if any is missing. */
export async function* readBackup(file: string): AsyncGenerator<Header | Batch> {
  let header: Header | undefined;
  let end: EndMark | undefined;
  let rowsRead = 0;
  try {
    for await (const line of linesOf(file)) {
      const entry: object = JSON.parse(line);
      if (!header) yield (header = parseHeader(file, entry));
      else if ('totalRows' in entry) end = endSchema.parse(entry);
      else {
        const batch = batchSchema.parse(entry);
        rowsRead += batch.rows.length;
        yield batch;
      }
    }
  } catch (error) {
    if (error instanceof OperatorError || 'syscall' in (error as Error)) throw error;
    end = undefined;
  }
  if (end?.totalRows !== rowsRead) {
    throw new OperatorError(`${file} is cut short, damaged or not a School Check backup.`);
  }
}

/** Reads the file to its end, which proves it whole. */
export async function inspectBackup(file: string): Promise<Contents> {
  const rowsByTable: Contents['rowsByTable'] = {};
  let header!: Header;
  for await (const entry of readBackup(file)) {
    if ('format' in entry) header = entry;
    else rowsByTable[entry.table] = (rowsByTable[entry.table] ?? 0) + entry.rows.length;
  }
  return { ...header, rowsByTable };
}
