import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Starts `npm run feed -- …` as a process of its own. */
function startFeedCommand(args: string[], settings: Record<string, string>) {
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

/** Starts `serve` on a free port. Stopping it gives its exit code. */
export async function startServeCommand(settings: Record<string, string>) {
  const child = startFeedCommand(['serve'], { ...settings, PORT: '0' });
  const exit = once(child, 'exit');
  const firstOutput = String(await Promise.race([once(child.stdout, 'data'), text(child.stderr)]));
  const port = firstOutput.match(/listening on port (\d+)/)?.[1];
  if (!port) throw new Error(firstOutput);

  async function stop(): Promise<number> {
    child.kill();
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, stop };
}
