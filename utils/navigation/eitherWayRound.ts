import { distanceM } from '@/common/distance';
import { endsOf } from '@/common/lines/parts';
import type { Journey } from './progress';

/** Two sides of a loop are told apart within this distance of where they fork. */
const FORK_M = 250;
/** A loop that is closed by hand ends a little way from its start. */
const LOOP_GAP_M = 100;

/** The journey, with its loop turned about if the user has just set off round it the other way. */
export function eitherWayRound(journey: Journey): Journey {
  if (!hasForkedOntoWayHome(journey) && !hasLeftFinishOfLoop(journey)) return journey;

  const alongM = journey.course.distanceLeftM(journey.progress.alongM);
  const progress = { ...journey.progress, alongM, furthestM: alongM };
  return { ...journey, course: journey.course.reversed(), progress };
}

/** One short step has skipped the whole loop, and leads further from the start. */
function hasForkedOntoWayHome({ course, progress }: Journey): boolean {
  const { before, position, alongM } = progress;
  if (!position || !before?.position || before.stage !== 'onRoute') return false;

  const hasSkipped =
    alongM - before.alongM > FORK_M && distanceM(before.position, position) < FORK_M;
  const furtherM = course.distanceLeftM(alongM) - before.alongM;
  return hasSkipped && furtherM > 0 && furtherM < FORK_M;
}

/** After a lap or a false start, the user sets out on the stretch that the loop ends with. */
function hasLeftFinishOfLoop({ course, progress }: Journey): boolean {
  const hasSetOut = progress.before?.stage === 'arrived' && progress.stage === 'onRoute';
  return (
    hasSetOut &&
    progress.alongM > course.line.lengthM / 2 &&
    distanceM(...endsOf(course.line.positions)) < LOOP_GAP_M
  );
}
