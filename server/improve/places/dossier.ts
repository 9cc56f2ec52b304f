import type { Activity } from '@/common/vocabulary';
import { sentencesIn } from '@/server/improve/text/sentences';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import type { Listing } from './listings';
import type { Role } from './placeRole';

/** All that the two lists say of one place, as sentences. */
export type Dossier = {
  name: string;
  role: Role;
  /** Every name that the lists give it, which may tell its sport or its pass. */
  names: string[];
  listedSports: Activity[];
  description: string[];
  fees: string[];
  rules: string[];
  amenities: string[];
  openSeason: string;
  chargesFee: boolean;
};

export function dossierOf(listings: Listing[]): Dossier {
  const [{ name, role }] = listings;
  const records = listings.map(({ record }) => record);
  return {
    name,
    role,
    names: records.map((record) => record.name),
    listedSports: records.flatMap((record) => record.listedSports),
    description: records.flatMap((record) => sentencesIn(record.descriptionHtml)),
    fees: records.flatMap((record) => sentencesIn(record.feesHtml)),
    rules: records.flatMap((record) => sentencesIn(record.rulesHtml)),
    amenities: records.flatMap((record) => sentencesIn(record.amenities)),
    openSeason: firstGiven(records, 'openSeason') ?? '',
    chargesFee: records.some((record) => record.chargesFee),
  };
}

/** A field of the first record that fills it. */
export function firstGiven<Field extends keyof RecreationRecord>(
  records: RecreationRecord[],
  field: Field,
): RecreationRecord[Field] | undefined {
  return records.find((record) => record[field])?.[field];
}
