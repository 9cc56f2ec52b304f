/** These stay in capitals. */
const INITIALS = new Set(
  'AC ATV BLM BPA CCC DC DNR FDR FR FS II III NE NF NFS NHT NRA NRT NST NW OHV ORV PCT RV SE SR SW US USFS WDFW XC'.split(
    ' ',
  ),
);

/** Lower case, unless they start the name. */
const SMALL_WORDS = new Set(['AND', 'AT', 'BY', 'OF', 'ON', 'THE', 'TO', 'VIA']);

/** What the agencies shorten to fit 30 characters, and the words that they misspell. */
const SPELLED_OUT = new Map(
  Object.entries({
    CG: 'Campground',
    CK: 'Creek',
    CMPGRD: 'Campground',
    CN: 'Canyon',
    CNTRY: 'Country',
    CR: 'Creek',
    CRK: 'Creek',
    CYN: 'Canyon',
    FK: 'Fork',
    GS: 'Guard Station',
    HWY: 'Highway',
    JCT: 'Junction',
    JUNCT: 'Junction',
    LK: 'Lake',
    LKS: 'Lakes',
    MDW: 'Meadow',
    MDWS: 'Meadows',
    MT: 'Mt',
    MTN: 'Mountain',
    PCNST: 'Pacific Crest Trail',
    RD: 'Road',
    RDG: 'Ridge',
    RVR: 'River',
    SNOMO: 'Snowmobile',
    SNOMOBILE: 'Snowmobile',
    SNOWSHOW: 'Snowshoe',
    SPRGS: 'Springs',
    SPRS: 'Springs',
    TH: 'Trailhead',
    TR: 'Trail',
    TRAIHEAD: 'Trailhead',
    TRL: 'Trail',
  }),
);

/** A word with the full stop that may follow it. A code such as "4600A" is one word. */
const WORD = /([\p{L}\d'’]+)(\.?)/gu;
/** "C.G." and "T. H.", for campground and trailhead. */
const DOTTED_PAIR = /\b(C\. ?G|T\. ?H)\b\.?/g;
const CAPITALISED_SMALL_WORD = /(?<=\w )(Of|And|The)(?= )/g;
/** The K of McKenzie and the B of O'Brien. */
const AFTER_SURNAME_PREFIX = /(?<=\b(?:Mc|O'|D'))[a-z](?=[a-z]{2})/g;
/** "Snopark", "Sno Park" and "Snow-Parks". */
const SNO_PARK = /\bsnow?[- ]?park(s?)\b/gi;
const SNO_PLAY = /\bsno[- ]?play\b/gi;

/** A name as a sign would show it. One that is not all capitals keeps its publisher's case. */
export function signName(raw: string): string {
  const isAllCapitals = raw === raw.toUpperCase();
  return raw
    .trim()
    .replace(/\s+/g, ' ')
    .replace(DOTTED_PAIR, (pair) => pair.replace(/[. ]/g, ''))
    .replace(WORD, (whole, word: string, stop: string, offset: number) => {
      const spelledOut = SPELLED_OUT.get(word.toUpperCase());
      if (spelledOut) return spelledOut;
      return isAllCapitals ? signCase(word, offset === 0) + stop : whole;
    })
    .replace(CAPITALISED_SMALL_WORD, (word) => word.toLowerCase())
    .replace(AFTER_SURNAME_PREFIX, (letter) => letter.toUpperCase())
    .replace(SNO_PARK, 'Sno-Park$1')
    .replace(SNO_PLAY, 'Sno-Play');
}

function signCase(word: string, isFirst: boolean): string {
  const isOrdinal = /^\d+(ST|ND|RD|TH)$/.test(word);
  if (isOrdinal || (SMALL_WORDS.has(word) && !isFirst)) return word.toLowerCase();
  if (INITIALS.has(word) || /\d/.test(word)) return word;
  return word.charAt(0) + word.slice(1).toLowerCase();
}
