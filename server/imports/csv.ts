import { pipeline, Readable } from 'node:stream';

import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

import { validateUtf8 } from './utf8';
import { UsageError } from '../command';

export interface CsvColumns<Column extends string> {
  required: readonly Column[];
  /** Read as '' when the header lacks them. */
  optional?: readonly Column[];
  /** Other header names for a column, in order of preference after its own name. */
  aliases?: Partial<Record<NoInfer<Column>, readonly string[]>>;
}

/** Trimmed field values, with the 1-based line on which the row starts. */
export type CsvRow<Column extends string> = Record<Column, string> & { lineNumber: number };

/** Invalid content at one line of an input file. */
export class FileLineError extends UsageError {
  constructor(fileName: string, lineNumber: number, reason: string) {
    super(`${fileName}, line ${lineNumber}: ${reason}`);
  }
}

/** A file that holds only white space or a byte-order mark. */
export class EmptyFileError extends FileLineError {
  constructor(fileName: string) {
    super(fileName, 1, 'the file is empty.');
  }
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 64 * 1024;
const HEADER_SEARCH_RECORDS = 20;
const MAX_RECORD_BYTES = 1024 * 1024;

const PARSER_OPTIONS = {
  bom: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: MAX_RECORD_BYTES,
} satisfies Options;

interface Header<Column extends string> {
  delimiter: string;
  lineNumber: number;
  fieldCount: number;
  /** The field index of each column; -1 for one that is absent. */
  fieldIndexes: [Column, number][];
  missingColumns: Column[];
}

const normalizeHeaderName = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

function countLines(fields: string[]): number {
  let lineCount = 1;
  for (const field of fields) if (field.includes('\n')) lineCount += field.split('\n').length - 1;
  return lineCount;
}

function findFieldIndexes<Column extends string>(fields: string[], columns: CsvColumns<Column>): [Column, number][] {
  const headerNames = fields.map(normalizeHeaderName);
  return [...columns.required, ...(columns.optional ?? [])].map((column) => {
    const acceptedNames = [column, ...(columns.aliases?.[column] ?? [])];
    const indexes = acceptedNames.map((name) => headerNames.indexOf(normalizeHeaderName(name)));
    return [column, indexes.find((index) => index >= 0) ?? -1];
  });
}

/**
 * The leading record and delimiter that match the most columns; undefined when every record is blank.
 * csv-parse's `delimiter_auto` is not used, since it throws on non-ASCII text.
 */
function findHeader<Column extends string>(prefix: Buffer, columns: CsvColumns<Column>): Header<Column> | undefined {
  let header: Header<Column> | undefined;
  let bestMatchCount = -1;
  for (const delimiter of DELIMITERS) {
    const options = { ...PARSER_OPTIONS, delimiter, to: HEADER_SEARCH_RECORDS, skip_records_with_error: true };
    let lineNumber = 1;
    for (const fields of parseSync(prefix, options)) {
      const fieldIndexes = findFieldIndexes(fields, columns);
      const foundColumns = fieldIndexes.filter(([, index]) => index >= 0).map(([column]) => column);
      if (foundColumns.length > bestMatchCount && fields.some(Boolean)) {
        const missingColumns = columns.required.filter((column) => !foundColumns.includes(column));
        header = { delimiter, lineNumber, fieldCount: fields.length, fieldIndexes, missingColumns };
        bestMatchCount = foundColumns.length;
      }
      lineNumber += countLines(fields);
    }
  }
  return header;
}

async function readPrefix(chunks: AsyncIterator<Uint8Array>): Promise<Buffer> {
  const prefixChunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount < HEADER_SEARCH_BYTES) {
    const chunk = await chunks.next();
    if (chunk.done) break;
    prefixChunks.push(chunk.value);
    byteCount += chunk.value.length;
  }
  return Buffer.concat(prefixChunks);
}

async function* rejoinChunks(prefix: Buffer, remainder: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  yield prefix;
  yield* remainder;
}

/**
 * Streams the rows of a delimited UTF-8 file. Columns are found by header name, ignoring case, spaces and punctuation.
 * Title lines above the header and blank rows are skipped. `fileName` appears only in errors.
 */
export async function* readCsv<const Column extends string>(
  input: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  fileName: string,
  columns: CsvColumns<Column>,
): AsyncGenerator<CsvRow<Column>> {
  const source = Readable.from(validateUtf8(input, fileName));
  let nextLineNumber = 1;
  try {
    const chunks = source[Symbol.asyncIterator]();
    const prefix = await readPrefix(chunks);
    if (prefix.length < HEADER_SEARCH_BYTES && !prefix.toString().trim()) throw new EmptyFileError(fileName);
    const header = findHeader(prefix.subarray(0, HEADER_SEARCH_BYTES), columns);
    if (!header)
      throw new FileLineError(fileName, 1, `no header can be read in the first ${HEADER_SEARCH_RECORDS} rows.`);
    if (header.missingColumns.length > 0) {
      const names = header.missingColumns.map((column) => `"${column}"`).join(', ');
      throw new FileLineError(fileName, header.lineNumber, `the header has no column named ${names}.`);
    }

    const parser = parse({ ...PARSER_OPTIONS, delimiter: header.delimiter });
    // A failure destroys `parser`, which makes the loop below throw it.
    pipeline(rejoinChunks(prefix, chunks), parser, () => undefined);

    for await (const fields of parser as AsyncIterable<string[]>) {
      const lineNumber = nextLineNumber;
      nextLineNumber += countLines(fields);
      if (lineNumber <= header.lineNumber || !fields.some(Boolean)) continue;
      if (fields.findLastIndex(Boolean) >= header.fieldCount) {
        const reason = `the row has ${fields.length} fields and the header has ${header.fieldCount}.`;
        throw new FileLineError(fileName, lineNumber, reason);
      }
      const row: Record<string, string | number> = { lineNumber };
      for (const [column, index] of header.fieldIndexes) row[column] = index < 0 ? '' : (fields[index]?.trim() ?? '');
      yield row as CsvRow<Column>;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // An unclosed quote fails far below where it opens, so the line is that of the record after the last whole one.
    const lineNumber = Math.max(nextLineNumber, Number(error.records) + 1);
    throw new FileLineError(fileName, lineNumber, 'a quotation mark is misplaced or never closed.');
  } finally {
    source.destroy();
  }
}
