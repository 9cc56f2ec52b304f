import { z } from 'zod';

/** An ISO instant, with `Z` or an offset. */
export const instantSchema = z.iso.datetime({ offset: true });

/** Only http and https: the in-app browser opens nothing else. */
export const webUrlSchema = z
  .string()
  .regex(/^https?:\/\/\S+$/, 'expected an http or https address');

/** A list that drops the values a newer feed has added, so that its record still reads. */
export function knownValues<Value extends string>(known: readonly Value[]): z.ZodType<Value[]> {
  return z.array(z.string()).transform((values) => known.filter((value) => values.includes(value)));
}
