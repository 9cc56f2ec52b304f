import type { SeasonLayer, State } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import { type PassStatements, passStatementsIn } from '@/server/improve/prose/passStatements';
import { isSummerOnly } from '@/server/improve/prose/summerOnly';
import { PASS_NAMES } from '@/server/passes';
import type { Dossier } from './dossier';
import type { Role } from './placeRole';

type PassAnswer = Pick<Draft, 'passRequired' | 'noPassNeeded' | 'passNote' | 'inferred'>;

const SNO_PARK_PERMITS = { WA: PASS_NAMES.washington, OR: PASS_NAMES.oregon, ID: PASS_NAMES.idaho };
/** At these a fee is for the night, and a permit is for the lot some way off. */
const OVERNIGHT_ROLES: Role[] = ['rental_cabin', 'shelter', 'resort', 'campground'];
const NONE_LISTED: PassAnswer = { passRequired: null };
const NONE_NEEDED: PassAnswer = { passRequired: null, noPassNeeded: true };

const LISTS_DISAGREE = 'Official records disagree: one says that none is needed. Check the signs.';
const TRAIL_FEE_TOO = 'The groomed trails need a trail pass as well.';

/** A specific sentence beats the state's sno-park rule, which beats fee flags and boilerplate. */
export function ownPass(dossier: Dossier, season: SeasonLayer, state: State | null): PassAnswer {
  const { role, names, fees, description, rules } = dossier;
  if (OVERNIGHT_ROLES.includes(role)) return NONE_LISTED;
  const sentences = [...names, ...fees, ...description, ...rules];
  const said = passStatementsIn(
    season === 'winter' ? sentences.filter((sentence) => !isSummerOnly(sentence)) : sentences,
  );
  // A ski area's fee is its lift ticket.
  if (role === 'ski_area') return statedWinterPass(said, state) ?? NONE_LISTED;
  return (
    statedWinterPass(said, state) ??
    (role === 'snopark' ? passByStateRule(state) : null) ??
    passByFee(said, dossier.chargesFee, state) ??
    // "No fee" stands on most sno-parks that need a permit, so in winter it proves nothing.
    (said.saysNoPass || (said.saysNoFee && season === 'summer') ? NONE_NEEDED : NONE_LISTED)
  );
}

/** Washington and Oregon ask for their permit at every sno-park. Idaho does only at named lots. */
export function passByStateRule(state: State | null): PassAnswer | null {
  if (state !== 'WA' && state !== 'OR') return null;
  return { passRequired: SNO_PARK_PERMITS[state], inferred: ['passRequired'] };
}

function statedWinterPass(said: PassStatements, state: State | null): PassAnswer | null {
  if (said.needsParkNSki) return { passRequired: PASS_NAMES.idaho };
  if (said.needsGroomedSticker) return { passRequired: PASS_NAMES.washingtonGroomed };
  if (said.needsSnoParkPermit && state) {
    const passRequired = SNO_PARK_PERMITS[state];
    if (said.waivesSnoParkPermit) return { passRequired, passNote: LISTS_DISAGREE };
    return said.chargesTrailFee ? { passRequired, passNote: TRAIL_FEE_TOO } : { passRequired };
  }
  if (said.needsOwnWinterPass) return { passRequired: PASS_NAMES.siteFee };
  if (said.chargesDayFeeInWinter) return passByFee(said, true, state);
  return said.waivesSnoParkPermit ? NONE_NEEDED : null;
}

function passByFee(said: PassStatements, feeFlag: boolean, state: State | null): PassAnswer | null {
  const usualPass = state === 'ID' ? PASS_NAMES.siteFee : PASS_NAMES.northwestForest;
  const saysFree = said.saysNoFee || said.saysNoPass;
  if (said.takesFederalPass || said.chargesDayFee || said.chargesTrailFee) {
    const passRequired = said.takesFederalPass ? usualPass : PASS_NAMES.siteFee;
    return saysFree ? { passRequired, passNote: LISTS_DISAGREE } : { passRequired };
  }
  const mayBeDayFee = feeFlag && !saysFree && !said.chargesByTheNight;
  return mayBeDayFee ? { passRequired: usualPass, inferred: ['passRequired'] } : null;
}
