import { signName } from '@/server/improve/text/signName';

/** A name that is only a number, such as "4600120", "1745-8.6R" or "W 240". */
const CODE = /^([A-Z]{1,2}[- ]?)?\d[\d.-]*([A-Z]{1,2}\d*)?$/;
/** What offices type where a name belongs: a plan for the road, or the code of its watershed. */
const OFFICE_NOTE = /DECOMM|^HUC$/;
/** "(FDR)" for forest development road, "T.S." for timber sale, and a star where a name was cut. */
const OFFICE_MARKS = /\(FDR\)|\bT\.?S\b\.?('S)?|\*/g;
const LOOSE_PUNCTUATION = /^[\s\\/.-]+|[\s\\/.-]+$/g;
const SAYS_WHAT_IT_IS =
  /\b(roads?|highway|drive|lane|way|route|spur|loops?|access|campground|trailhead|trail$|site|area|parking|sno-park)\b|[\d)]|\b[A-Z]$/i;

/** Such as "Forest Road 4600-120" or "Mill Creek Road". */
export function roadName(name: string | null, number: string | null): string {
  const words =
    name?.replace(OFFICE_MARKS, '').replaceAll('_', ' ').replace(LOOSE_PUNCTUATION, '') ?? '';
  if (CODE.test(words)) return `Forest Road ${signNumber(number ?? words)}`;
  if (words === '' || OFFICE_NOTE.test(words)) {
    return number === null ? 'Forest Road' : `Forest Road ${signNumber(number)}`;
  }
  const signed = signName(words);
  return SAYS_WHAT_IT_IS.test(signed) ? signed : `${signed} Road`;
}

/** Seven digits are a main road and its spur, and spur 000 is the main road itself. */
export function signNumber(number: string): string {
  return number.replace(/^(\d{4})(\d{3})(?!\d)/, '$1-$2').replace(/-000$/, '');
}
