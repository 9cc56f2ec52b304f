import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import { InputError } from '@/server/inputError';
import { PASS_NAMES } from '@/server/passes';

type Parser<Value> = (text: string) => Value;

export const parseKind = oneOf(KIND_LABELS, { snopark: ['Snow park'] });

export const parseGrooming = oneOf(GROOMING_LABELS, {
  groomed_classic: ['Classic'],
  groomed_skate: ['Skate'],
  groomed_snowmobile: ['Snowmobile'],
  ungroomed: ['Not groomed'],
});

export const parseActivities = listOf(ACTIVITY_LABELS, {
  snowmobile: ['Snowmobiling'],
  nordic_ski: [
    'Nordic',
    'Nordic skiing',
    'Cross-country ski',
    'Cross-country skiing',
    'XC ski',
    'XC skiing',
  ],
  alpine_ski: ['Alpine', 'Alpine skiing', 'Downhill ski', 'Downhill skiing'],
  snowshoe: ['Snowshoeing'],
  fat_bike: ['Fat biking', 'Fat tire bike', 'Fat tire biking'],
  ice_skate: ['Ice skating'],
  sledding: ['Tubing'],
  dog_sled: ['Dog sledding', 'Mushing'],
});

export const parseFacilities = listOf(FACILITY_LABELS, {
  bathroom: ['Restroom', 'Toilet', 'Vault toilet', 'Outhouse'],
  shelter: ['Warming hut'],
  overnight_camping: ['Camping'],
});

export const parseServices = listOf(BUSINESS_SERVICE_LABELS, {
  dining: ['Food', 'Restaurant'],
  fuel: ['Gas'],
});

/** One of our passes however it is typed, so that the app can explain it. Any other stays as typed. */
export function parsePassName(text: string): string {
  return Object.values(PASS_NAMES).find((name) => spelling(name) === spelling(text)) ?? text;
}

export function splitList(text: string): string[] {
  return text.split(/\s*[;,\n]\s*/).filter((item) => item !== '');
}

/** Reads a code, its label in the app, or another word for it. */
function oneOf<Code extends string>(
  labels: Record<Code, string>,
  otherWords: Partial<Record<NoInfer<Code>, string[]>>,
): Parser<Code> {
  const codes = Object.keys(labels) as Code[];
  const wordsFor = (code: Code): string[] => [code, labels[code], ...(otherWords[code] ?? [])];
  return (text) => {
    const code = codes.find((each) => wordsFor(each).map(spelling).includes(spelling(text)));
    if (!code) throw new InputError(`"${text}" is not one of: ${Object.values(labels).join(', ')}`);
    return code;
  };
}

function listOf<Code extends string>(
  labels: Record<Code, string>,
  otherWords: Partial<Record<NoInfer<Code>, string[]>>,
): Parser<Code[]> {
  const parseOne = oneOf(labels, otherWords);
  return (text) => {
    const chosen = splitList(text).map(parseOne);
    return (Object.keys(labels) as Code[]).filter((code) => chosen.includes(code));
  };
}

/** Without case, spaces, punctuation or a plural: "Sno-Parks" is "snopark". */
function spelling(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace(/s$/, '');
}
