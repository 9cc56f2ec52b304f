/** Says what a long command is doing, with the seconds since it began. */
export function showProgress(line: string): void {
  const seconds = process.uptime().toFixed(0);
  console.log(`${seconds.padStart(4)} s  ${line}`);
}
