import { existsSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '@/server/inputError';
import { SOURCE_IDS } from '@/server/sources/catalog';

const DEFAULT_PORT = 3000;
const HIGHEST_PORT = 65_535;

export function databaseUrl(): string {
  const url = process.env.DATABASE_URL ?? '';
  if (/^postgres(ql)?:\/\//.test(url)) return url;
  throw new InputError('Set DATABASE_URL to postgres://user:password@host:5432/database.');
}

export function port(): number {
  const text = process.env.PORT || String(DEFAULT_PORT);
  if (/^\d+$/.test(text) && Number(text) <= HIGHEST_PORT) return Number(text);
  throw new InputError(`PORT must be a number up to ${HIGHEST_PORT}, not "${text}".`);
}

export function sourcesDir(): string {
  return path.resolve(process.env.SOURCES_DIR || 'var/sources');
}

/** For the commands that read it: a mistyped path must not pass for a world with nothing in it. */
export function filledSourcesDir(): string {
  const dir = sourcesDir();
  if (SOURCE_IDS.some((source) => existsSync(path.join(dir, source)))) return dir;
  throw new InputError(`${dir} holds no sources. Set SOURCES_DIR, or run "pull" first.`);
}

export function packsDir(): string {
  return path.resolve(process.env.PACKS_DIR || 'var/packs');
}
