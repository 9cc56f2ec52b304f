import { z } from 'zod';
import { splitRecordLines } from '@/common/recordLines';
import type { Slice } from '@/data/database/incoming';
import { FeedError } from './feedError';

/** About 15 ms of parsing and checking on a phone. */
const SLICE_CHARACTERS = 60_000;

const identifiedSchema = z.object({ id: z.string() });

type Page<Envelope, Item> = {
  envelope: Envelope;
  isEmpty: boolean;
  /** Each slice is parsed only when it is asked for. */
  slices: Iterable<Slice<Item>>;
};

export function readShortAnswer<Answer>(text: string, schema: z.ZodType<Answer>): Answer {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new FeedError('unreadable', error);
  }
}

/** Reads text with one record a line. A bad record is left out, and the rest are kept. */
export function readPage<Envelope, Item>(
  text: string,
  envelopeSchema: z.ZodType<Envelope>,
  itemSchema: z.ZodType<Item>,
): Page<Envelope, Item> {
  try {
    const { envelope, records } = splitRecordLines(text);
    return {
      envelope: envelopeSchema.parse(envelope),
      isEmpty: records.length === 0,
      slices: readInSlices(records, itemSchema),
    };
  } catch (error) {
    throw new FeedError('unreadable', error);
  }
}

function* readInSlices<Item>(records: string[], schema: z.ZodType<Item>): Iterable<Slice<Item>> {
  let slice: Slice<Item> = { items: [], unreadableIds: [] };
  let characters = 0;
  for (const record of records) {
    if (characters >= SLICE_CHARACTERS) {
      yield slice;
      slice = { items: [], unreadableIds: [] };
      characters = 0;
    }
    addRecord(slice, record, schema);
    characters += record.length;
  }
  yield slice;
}

function addRecord<Item>(slice: Slice<Item>, record: string, schema: z.ZodType<Item>): void {
  let json: unknown;
  try {
    json = JSON.parse(record);
    slice.items.push(schema.parse(json));
  } catch {
    const id = idOf(json);
    if (id !== undefined) slice.unreadableIds.push(id);
  }
}

export function idOf(record: unknown): string | undefined {
  return identifiedSchema.safeParse(record).data?.id;
}
