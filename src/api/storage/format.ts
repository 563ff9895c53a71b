import * as v from 'valibot';
import { type Collection, EMPTY_COLLECTION } from './collections';

const FORMAT_VERSION = 1;

/** Android writes a value larger than its 2 MiB CursorWindow, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;

const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const storedValueSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.array(v.unknown()),
});

type DecodeResult<Item> =
  | { status: 'ok'; collection: Collection<Item> }
  | { status: 'corrupt'; text: string }
  | { status: 'newer-version' };

type ValidatedRecords<Item> = Pick<Collection<Item>, 'records' | 'invalidRecords'>;

/** `text` is null for a key that has no value. */
export function decodeCollection<Item>(
  text: string | null,
  recordSchema: v.GenericSchema<Item>,
): DecodeResult<Item> {
  if (text === null) return { status: 'ok', collection: EMPTY_COLLECTION };
  const value = parseJson(text);
  if (v.is(newerVersionSchema, value)) return { status: 'newer-version' };
  if (!v.is(storedValueSchema, value)) return { status: 'corrupt', text };
  return { status: 'ok', collection: createLazyCollection(value.records, recordSchema) };
}

function validateRecords<Item>(
  storedRecords: readonly unknown[],
  recordSchema: v.GenericSchema<Item>,
): ValidatedRecords<Item> {
  const records: Item[] = [];
  const invalidRecords: unknown[] = [];
  for (const record of storedRecords) {
    if (v.is(recordSchema, record)) records.push(record);
    else invalidRecords.push(record);
  }
  return { records, invalidRecords };
}

/** Validates `storedRecords` on first access, so that a long History does not delay start-up. */
function createLazyCollection<Item>(
  storedRecords: readonly unknown[],
  recordSchema: v.GenericSchema<Item>,
): Collection<Item> {
  let validated: ValidatedRecords<Item> | undefined;
  const getValidated = (): ValidatedRecords<Item> =>
    (validated ??= validateRecords(storedRecords, recordSchema));
  return {
    get records() {
      return getValidated().records;
    },
    get invalidRecords() {
      return getValidated().invalidRecords;
    },
    undoRecords: [],
  };
}

export function encodeCollection({ records, invalidRecords }: Collection<unknown>): string {
  return JSON.stringify({ version: FORMAT_VERSION, records: [...records, ...invalidRecords] });
}

/** Uses an upper bound of the UTF-8 size: 3 bytes for each UTF-16 code unit outside ASCII. */
export function exceedsSizeLimit(text: string): boolean {
  const nonAsciiCount = text.length - text.replace(/[^ -~]/g, '').length;
  return text.length + 2 * nonAsciiCount > MAX_VALUE_BYTES;
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
