import type { Link } from '@/common/feature';
import type { Draft } from '@/server/improve/draft';
import type { SheetRow } from './SheetRow';
import { parseArticles, parseWebPage } from './cells';
import {
  parseActivities,
  parseFacilities,
  parseGrooming,
  parsePassName,
  parseServices,
} from './choices';
import { parseDays } from './days';

/** The columns that describe a place or a trail. */
export const FIELD_COLUMNS = [
  'name',
  'activities',
  'grooming',
  'facilities',
  'services',
  'pass',
  'days_open',
  'owner',
  'manager',
  'rules',
  'description',
  'web',
  'articles',
  'credit',
];

/** What the operator filled in. A field whose cell is empty is absent. */
export type TypedFields = {
  values: Partial<Omit<Draft, 'geometry'>>;
  webPage?: Link[];
  articles?: Link[];
};

const NO_PASS_NEEDED =
  /^(no|false|free|(not|none) (required|needed)|no (pass|permit)( needed| required)?)$/i;
/** What people put in a cell that they cannot fill. As a name, it would say that a pass is needed. */
const NOT_KNOWN = /^([-–—?]+|#?n\/?a|unknown|tbd)$/i;

export function typedFields(row: SheetRow): TypedFields {
  const values: TypedFields['values'] = {
    name: row.optional('name', (name) => name.replace(/\s+/g, ' ')),
    activities: row.emptiable('activities', parseActivities, []),
    groomingType: row.emptiable('grooming', parseGrooming, null),
    facilities: row.emptiable('facilities', parseFacilities, []),
    businessServices: row.emptiable('services', parseServices, []),
    daysOpen: row.emptiable('days_open', parseDays, []),
    owner: row.emptiable('owner', String, ''),
    manager: row.emptiable('manager', String, ''),
    rulesText: row.emptiable('rules', String, null),
    description: row.emptiable('description', String, ''),
    credit: row.emptiable('credit', String, ''),
    ...row.emptiable('pass', parsePass, { passRequired: null }),
  };
  return {
    values: Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)),
    webPage: row.emptiable('web', parseWebPage, []),
    articles: row.emptiable('articles', parseArticles, []),
  };
}

function parsePass(text: string): TypedFields['values'] {
  if (NOT_KNOWN.test(text)) return {};
  if (NO_PASS_NEEDED.test(text)) return { passRequired: null, noPassNeeded: true };
  return { passRequired: parsePassName(text) };
}
