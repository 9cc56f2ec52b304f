import { affirms } from './clauses';

const SNO_PARK_PERMIT = /\bsnow?\W?parks? (parking )?(permit|pass)/i;
const NO_SNO_PARK_PERMIT = /\bno (fee or )?permit (is )?(needed|required) (for|at) this sno/i;
export const PARK_N_SKI = /\bpark ?(and|'?n'?) ?ski\b/i;
/** The price list on most Washington lots names the sticker too, but never as required. */
const GROOMED_STICKER = /groomed trails? (sticker|permit) (is )?required/i;
const OWN_WINTER_PASS = /\bwinter recreation (day.use )?pass/i;
const FEDERAL_PASS = /(forest|recreation) pass|\$5(\.00)?\W*(per )?(vehicle|day)/i;
const WINTER_DAY_FEE = /day.use fee (is )?required (from )?(nov|dec)/i;
const TRAIL_FEE = /trail (pass|fee)|fees? for using/i;
const DAY_FEE = /\$[\d.]+\W*(per )?(vehicle|day|person)|\bpass required/i;
const NIGHTLY_FEE = /\$.*night/i;
/** A pass that only makes camping cheaper, or a fee for parking somewhere else. */
const NOT_FOR_THIS_LOT = /discount|\bif you (park|leave)\b/i;
const NO_FEE = /^no( fees?\b|\W*$)|free facility/i;
const NO_PASS = /\bno (\w+ ){0,2}pass(es)? (is |are )?(required|needed)/i;

/** What a record says of passes and fees, before any of it is weighed. */
export type PassStatements = {
  needsSnoParkPermit: boolean;
  waivesSnoParkPermit: boolean;
  needsGroomedSticker: boolean;
  needsParkNSki: boolean;
  /** One that is sold for this place alone. */
  needsOwnWinterPass: boolean;
  takesFederalPass: boolean;
  chargesDayFee: boolean;
  chargesDayFeeInWinter: boolean;
  chargesTrailFee: boolean;
  chargesByTheNight: boolean;
  saysNoFee: boolean;
  saysNoPass: boolean;
};

export function passStatementsIn(sentences: string[]): PassStatements {
  const says = (words: RegExp): boolean => sentences.some((sentence) => words.test(sentence));
  const asksFor = (pass: RegExp): boolean =>
    sentences.some((sentence) => affirms(sentence, pass) && !NOT_FOR_THIS_LOT.test(sentence));
  const ofPermit = sentences.filter((sentence) => SNO_PARK_PERMIT.test(sentence));
  return {
    needsSnoParkPermit: ofPermit.some((sentence) => !waives(sentence)),
    waivesSnoParkPermit: ofPermit.some(waives) || says(NO_SNO_PARK_PERMIT),
    needsGroomedSticker: asksFor(GROOMED_STICKER),
    needsParkNSki: asksFor(PARK_N_SKI),
    needsOwnWinterPass: asksFor(OWN_WINTER_PASS),
    takesFederalPass: asksFor(FEDERAL_PASS),
    chargesDayFee: asksFor(DAY_FEE),
    chargesDayFeeInWinter: asksFor(WINTER_DAY_FEE),
    chargesTrailFee: asksFor(TRAIL_FEE),
    chargesByTheNight: says(NIGHTLY_FEE),
    saysNoFee: says(NO_FEE),
    saysNoPass: says(NO_PASS),
  };
}

function waives(sentence: string): boolean {
  return /\bnot (require|need)|\bno (\w+ ){0,2}snow?\W?park/i.test(sentence);
}
