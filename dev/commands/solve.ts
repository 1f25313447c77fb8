// Solves each job of a JSON-lines file and prints one JSON result per line.

import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readJobs } from '../solver/jobs';
import { solveJobs } from '../solver/solveJobs';

const USAGE =
  'Usage: npm run -s solve -- FILE.jsonl [--algorithm OPTIMIZED] [--goal WASTE] ' +
  '[--engine node|hermes] [--timeout-ms 10000]';

const settingsSchema = z.object({
  algorithm: z.enum(['GREEDY', 'KNAPSACK', 'HYBRID', 'GROUPED', 'OPTIMIZED', 'OPTIMIZED_PLUS']),
  goal: z.enum(['WASTE', 'CHANGES']),
  engine: z.enum(['node', 'hermes']),
  timeoutMs: z.coerce.number().nonnegative(),
});

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      algorithm: { type: 'string', default: 'OPTIMIZED' },
      goal: { type: 'string', default: 'WASTE' },
      engine: { type: 'string', default: 'node' },
      'timeout-ms': { type: 'string', default: '10000' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const settings = settingsSchema.safeParse({ ...values, timeoutMs: values['timeout-ms'] });
  if (!settings.success) throw new Error(`${z.prettifyError(settings.error)}\n${USAGE}`);

  const jobs = readJobs(positionals[0]);
  await solveJobs(jobs, settings.data, (result) => console.log(JSON.stringify(result)));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
