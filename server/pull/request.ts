import axios from 'axios';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { Pull } from './download';

const RETRIES = 5;
/** A busy map server can think for a minute over one page of outlines. */
const TIMEOUT_MS = 180_000;

export type Params = Record<string, string | number | boolean>;

/** A service's refusal. `code` is the HTTP status, or the code that it sent inside a 200. */
export class Refusal extends Error {
  constructor(
    readonly code: number,
    detail: string,
  ) {
    super(`the service answered ${code} ${detail}`.trim());
  }
}

const refusalSchema = z.object({
  error: z.object({ code: z.number(), message: z.string().default('') }),
});

export async function getBytes(url: string, params: Params): Promise<Buffer> {
  const response = await axios.get<Buffer>(url, {
    params,
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  if (response.status !== 200) throw new Refusal(response.status, response.statusText);
  return response.data;
}

export async function getJson<Answer>(
  url: string,
  params: Params,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const text = (await getBytes(url, params)).toString().trim();
  if (text.startsWith('<')) throw new Error('the service answered with a web page');
  const json: unknown = JSON.parse(text);

  const refusal = refusalSchema.safeParse(json).data?.error;
  if (refusal) throw new Refusal(refusal.code, refusal.message);
  const answer = schema.safeParse(json);
  if (!answer.success) throw new Error(`the answer has an unexpected form: ${text.slice(0, 100)}`);
  return answer.data;
}

/** These services fail in passing and in many ways, so every kind of failure is tried again. */
export function withRetries<Result>(pull: Pull, attempt: () => Promise<Result>): Promise<Result> {
  return pRetry(attempt, {
    retries: RETRIES,
    minTimeout: pull.firstRetryMs,
    onFailedAttempt: ({ error, retriesLeft }) => {
      if (retriesLeft > 0) pull.onProgress(`trying again (${error.message})`);
    },
  });
}
