import type { Activity } from '@/common/vocabulary';
import { signName } from '@/server/improve/text/signName';
import { signNumber } from './roadName';

/** A name that is only a number, with or without an office's prefix: "5001", "XC-04.1", "T4704". */
const CODE = /^(?:(?:NFST|NF|MTR|SNO-R|SNOW?|XC|T)[- ]?)?(\d[\dA-Z.-]*(?: \d+)?)$/;

/** Applied in order to a Forest Service name, which is all capitals. */
const REWRITES: [RegExp, string][] = [
  // "2610-220 SPUR SNOW" and "3130066 ATV" are trails on the roads of those numbers.
  [/^(\d{4}(?:-\d{3})?[A-Z]?) (?:ROAD|SPUR) SNOW$/, 'ROAD $1 SNOW'],
  [/^(\d{4}) (?:SLED|SNOWMOBILE)$/, 'ROAD $1 SNOWMOBILE'],
  [/^(\d{4})(\d{3}) ATV$/, 'ATV TRAIL $1-$2'],
  [/^SNO-(?!PARK)/, ''],
  [/^XC-/, 'TRAIL '],
  // What is left of a remark that was cut off at 30 characters, and remarks that only say "winter".
  [/ ?\([^)]*$| AND$|\*/, ''],
  [/ \((SNOW|WINTER TRAIL)\)$| WT$/, ''],
  [/ ROA?$/, ' ROAD'],
  [/\b(SNOMO|SNOMOBILE|SNOWMO|SNOWMOBIL|S\.MOBILE|SM(?= LOOP))\b/, 'SNOWMOBILE'],
  [/[ -]+(XC|X-COUNTRY)([ -]SKIE?)?\b/, ' SKI'],
  [/\bTR\b\.?/, 'TRAIL'],
  [/ ?# ?/g, ' '],
  [/ -(?=\S)|(?<=\S)- /g, ' - '],
  // Offices put the use last, as in "CABIN LOOP SKI".
  [/^(TRAIL \d\w*) (SNOWMOBILE)$/, '$2 $1'],
  [/ (LOOP|TRAIL|TIE|CUTOFF|CONNECTOR|SPUR|ROUTE) (SKI|NORDIC|SNOWSHOE|SNOWMOBILE|ATV)$/, ' $2 $1'],
  [/ (SKI|NORDIC|SNOWSHOE|SNOWMOBILE|SNOW)$/, ' $1 TRAIL'],
  [/^(SNOWMOBILE|OHV) (?=\d)/, '$1 TRAIL '],
];

const SAYS_WHAT_IT_IS =
  /\b(trails?(?! (creek|canyon))|loops?|way|route|roads?|highway|tie|cut-?off|connect(or|ion)?|link|spur|run|course|tour|bypass|access|NHT|NRT|NST|PCT)\b|[\d)!]|\b[A-Z]$/i;

const TRAIL_TITLES: Record<Activity, string> = {
  snowmobile: 'Snowmobile Trail',
  nordic_ski: 'Ski Trail',
  alpine_ski: 'Ski Run',
  snowshoe: 'Snowshoe Trail',
  fat_bike: 'Fat Bike Trail',
  ice_skate: 'Skating Trail',
  sledding: 'Sledding Run',
  dog_sled: 'Dog Sled Trail',
};

/** Such as "Flagline Trail", "Snowmobile Trail 5", or "Ski Trail 5001" for one with only a number. */
export function trailName(name: string | null, number: string | null, sports: Activity[]): string {
  const title = sports.length === 1 ? TRAIL_TITLES[sports[0]] : 'Trail';
  const words = (name ?? number)?.replace(/\s+/g, ' ');
  if (words === undefined) return title;

  const code = CODE.exec(words)?.[1];
  if (code !== undefined) return `${title} ${signNumber(code)}`;

  const isTypedAsOnTheSign = words !== words.toUpperCase();
  if (isTypedAsOnTheSign) return signName(words);

  const rewritten = REWRITES.reduce((text, [from, to]) => text.replace(from, to), words);
  const signed = signName(rewritten);
  return SAYS_WHAT_IT_IS.test(signed) ? signed : `${signed} Trail`.trim();
}
