import { aLeg, aTour, positionsOf } from '@/test/builders/tours';
import { MeasuredLine } from '@/utils/geometry/MeasuredLine';
import { Course } from '../Course';
import { eitherWayRound } from '../eitherWayRound';
import { advance, NOT_STARTED } from '../progress';

const LOOP = '0,0 1000,0 1000,1000 0,1000 0,0';
const LOLLIPOP = `-500,0 ${LOOP} -500,0`;

/** What is left of a route after a fix every 20 m along a path. */
function leftAfter(route, path, heightsM = [0, 0]) {
  const course = new Course(aTour({ legs: [aLeg('Loop', route)], heightsM }));
  const walked = new MeasuredLine(positionsOf(path));
  let journey = { course, progress: NOT_STARTED, isHeadingBack: false };
  for (const position of walked.evenPositions(Math.round(walked.lengthM / 20))) {
    const progress = advance(journey.course.line, journey.progress, { position, accuracyM: 5 });
    journey = eitherWayRound({ ...journey, progress });
  }
  const { alongM } = journey.progress;
  return {
    distanceM: Math.round(journey.course.distanceLeftM(alongM) / 10) * 10,
    climbM: journey.course.climbLeftM(alongM),
  };
}

it('counts down a loop that is taken the other way round', () => {
  expect(leftAfter(LOOP, '0,0 0,600').distanceM).toBe(3400);
});

it('counts down a lollipop whose loop is taken the other way round', () => {
  expect(leftAfter(LOLLIPOP, '-500,0 0,0 0,600').distanceM).toBe(3900);
});

it('gives the climb that is left in that direction', () => {
  const steepThenGentle = [0, 300, 200, 100, 0];

  expect(leftAfter(LOOP, '0,0 0,1000', steepThenGentle).climbM).toBeCloseTo(200, 0);
});

it('goes back to the way as drawn after a false start', () => {
  expect(leftAfter(LOOP, '0,0 0,200 0,0 600,0').distanceM).toBe(3400);
});

it('does not take turning back on a lollipop’s stick for the other way round', () => {
  expect(leftAfter(LOLLIPOP, '-500,0 -100,0 -300,0').distanceM).toBe(200);
});

it('does not take a short cut across the loop for the other way round', () => {
  expect(leftAfter(LOOP, '0,0 500,0 0,600 0,400').distanceM).toBe(400);
});

it('does not start another lap for a few steps back from the finish', () => {
  expect(leftAfter(LOOP, `${LOOP} 0,80`).distanceM).toBe(80);
});
