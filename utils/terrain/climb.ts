/** Heights are whole metres on a coarse grid, so a smaller rise or dip is the grid's own noise. */
const NOISE_M = 5;

/** The sum of the rises in a row of heights, each from its foot to its top. */
export function climbM(heightsM: number[]): number {
  let totalM = 0;
  let footM = heightsM[0];
  let topM = heightsM[0];
  const riseM = (): number => (topM - footM >= NOISE_M ? topM - footM : 0);

  for (const heightM of heightsM) {
    topM = Math.max(topM, heightM);
    const isPastTop = topM - heightM >= NOISE_M || heightM < footM;
    if (isPastTop) {
      totalM += riseM();
      footM = heightM;
      topM = heightM;
    }
  }
  return totalM + riseM();
}

/** The climb still ahead when a share, from 0 to 1, of the way has been travelled. */
export function climbLeftM(heightsM: number[], shareDone: number): number {
  const place = shareDone * (heightsM.length - 1);
  const behind = Math.floor(place);
  const ahead = heightsM.slice(behind + 1);
  if (ahead.length === 0) return 0;
  const hereM = heightsM[behind] + (ahead[0] - heightsM[behind]) * (place - behind);
  return climbM([hereM, ...ahead]);
}
