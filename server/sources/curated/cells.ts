import { bboxContains } from '@/common/bbox';
import type { Link } from '@/common/feature';
import type { Position } from '@/common/geometry';
import { roundPosition } from '@/common/lines/roundPosition';
import { articleLink } from '@/server/improve/prose/articleLinks';
import { webPageLinks, webUrl } from '@/server/improve/text/links';
import { InputError } from '@/server/inputError';
import { REGIONS } from '@/server/regions';
import type { SheetRow } from './SheetRow';

/** The three states, rounded outwards. */
const LATITUDES = { least: 41.9, most: 49.1 };
const LONGITUDES = { least: -125, most: -111 };

/** "44.05", "44,05" or "121.3° W". Excel's apostrophe before a minus sign is let through. */
const DEGREES = /^'?(?<number>[-+]?\d+([.,]\d+)?(e\+\d+)?) ?°? ?(?<side>[NW])?$/i;
/** A comma also stands inside addresses, so it parts two only before a space or a new address. */
const BETWEEN_ADDRESSES = /[;,]?\s+|[;,](?=https?:|www\.|$)/i;

/** Ids travel in addresses and on command lines. */
export function parseId(text: string): string {
  if (!/^[\w.-]{1,100}$/.test(text)) {
    throw new InputError(
      `"${text}" must be at most 100 letters, digits and dashes, with no spaces`,
    );
  }
  return text.toLowerCase();
}

export function parseYesOrNo(text: string): boolean {
  if (/^(yes|y|true|1|x|hidden)$/i.test(text)) return true;
  if (/^(no|n|false|0|none)$/i.test(text)) return false;
  throw new InputError(`"${text}" is neither yes nor no`);
}

export function parseWebPage(text: string): Link[] {
  return webPageLinks(parseAddress(text));
}

export function parseArticles(text: string): Link[] {
  const addresses = text.split(BETWEEN_ADDRESSES).filter((address) => address !== '');
  return addresses.map((address) => articleLink(parseAddress(address)));
}

function parseAddress(text: string): string {
  const url = webUrl(text);
  if (!url) throw new InputError(`"${text}" is not an http or https address`);
  return url;
}

export function requiredPosition(row: SheetRow): Position {
  const lat = row.required('latitude', (text) => parseDegrees(text, LATITUDES));
  const lon = row.required('longitude', (text) => parseDegrees(text, LONGITUDES));
  const position = roundPosition([lon, lat]);
  if (REGIONS.some(({ bbox }) => bboxContains(bbox, position))) return position;
  throw row.fault('longitude', 'the position lies outside every region');
}

export function optionalPosition(row: SheetRow): Position | undefined {
  const isGiven = row.cells.get('latitude') || row.cells.get('longitude');
  return isGiven ? requiredPosition(row) : undefined;
}

function parseDegrees(text: string, { least, most }: typeof LATITUDES): number {
  const { number, side } = DEGREES.exec(text.replace(/[−–]/, '-'))?.groups ?? {};
  if (!number) throw new InputError(`"${text}" is not a number of decimal degrees`);
  const typed = Number(number.replace(',', '.'));
  const degrees = side?.toUpperCase() === 'W' ? -Math.abs(typed) : typed;
  if (degrees < least || degrees > most) {
    throw new InputError(
      `"${text}" is outside the three states, which lie from ${least} to ${most}`,
    );
  }
  return degrees;
}
