const SUMMER =
  /\b(during|in|early) (the )?summer|\bsummer (only|months)|^summer( use)?:|\bseasonal/i;
/** Such as "May 15 - Oct 01", "Memorial Day to Labor Day" or "06/15 to 10/15". */
const SPRING_TO_FALL =
  /\b(apr|may|jun|jul|memorial|spring|0?[4-7]\/).{0,60}\b(sep|oct|nov|labor|fall\b|(0?9|1[01])\/)/i;
const IN_WINTER_TOO = /winter|year.a?round|all year|also open/i;
const WINTER_MONTH = /\b(dec|jan|feb)/i;

/** Whether a clause, or a record's open season, holds only for the warm months. */
export function isSummerOnly(text: string): boolean {
  return (SUMMER.test(text) || SPRING_TO_FALL.test(text)) && !coversWinter(text);
}

export function coversWinter(text: string): boolean {
  return IN_WINTER_TOO.test(text) || WINTER_MONTH.test(text);
}
