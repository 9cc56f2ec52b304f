import { Command } from 'commander';
import { DatabaseError } from 'pg';
import { InputError } from '@/server/inputError';
import { closureAddCommand } from './closureAddCommand';
import { closureEndCommand } from './closureEndCommand';
import { closureListCommand } from './closureListCommand';
import { findCommand } from './findCommand';
import { importCommand } from './importCommand';
import { pullCommand } from './pullCommand';
import { reportCommand } from './reportCommand';
import { serveCommand } from './serveCommand';
import { tilesCommand } from './tilesCommand';

const closureCommand = new Command('closure')
  .description('publish, lift and list closures')
  .addCommand(closureAddCommand)
  .addCommand(closureEndCommand)
  .addCommand(closureListCommand);

const program = new Command('npm run feed --')
  .description("Snowblaze's feed. See docs/operations.md.")
  .addCommand(pullCommand)
  .addCommand(importCommand)
  .addCommand(tilesCommand)
  .addCommand(serveCommand)
  .addCommand(closureCommand)
  .addCommand(findCommand)
  .addCommand(reportCommand);

/** Bad input, or a refusal by the disk, the network or PostgreSQL. Only our own faults need a stack. */
function isOperatorsToMend(error: Error): boolean {
  return error instanceof InputError || 'syscall' in error || error instanceof DatabaseError;
}

// `head` closes the pipe once it has its lines, and the rest of a list is then not wanted.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

program.parseAsync().catch((error: Error) => {
  console.error(isOperatorsToMend(error) ? `error: ${error.message}` : error);
  process.exitCode = 1;
});
