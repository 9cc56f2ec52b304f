import { Unzip, type UnzipFile, UnzipInflate } from 'fflate';
import { DownloadError } from './downloadError';

/** A step can inflate a thousandfold before the limit is checked, so it is small. */
const STEP_BYTES = 16_000;

export type ZipEntry = { path: string; bytes: Uint8Array };

/** Unzips only as far as is asked for, and refuses to yield more than `limitBytes` in all. */
export function* zipEntries(zip: Uint8Array, limitBytes: number): Generator<ZipEntry, undefined> {
  const finished: ZipEntry[] = [];
  let unzippedBytes = 0;

  function collect(file: UnzipFile): void {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unzippedBytes += chunk.length;
      if (unzippedBytes > limitBytes) throw new Error('The zip holds more than was declared.');
      chunks.push(chunk);
      if (isLast) finished.push({ path: file.name, bytes: joinChunks(chunks) });
    };
    file.start();
  }

  const unzip = new Unzip(collect);
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    try {
      unzip.push(zip.subarray(start, end), end >= zip.length);
    } catch (error) {
      throw new DownloadError('damaged', error);
    }
    yield* finished.splice(0);
  }
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}
