import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Starts `npm run feed -- …` as a process of its own. */
export function startFeedCommand(args: string[], settings: Record<string, string>) {
  return spawn(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', ...args], {
    env: { ...process.env, NODE_NO_WARNINGS: '1', ...settings },
  });
}

export async function runFeedCommand(args: string[], settings: Record<string, string>) {
  const child = startFeedCommand(args, settings);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout: stdout.trim(), stderr: stderr.trim(), exitCode };
}

/** Matches a command that failed with one line, which holds these words. */
export function aRefusal(words: string) {
  return expect.objectContaining({
    exitCode: 1,
    stderr: expect.stringMatching(`^error: .*${words}.*$`),
  });
}
