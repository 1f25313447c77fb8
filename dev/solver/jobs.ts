// The JSON-lines format of the solve and bench commands, and its translation for the solver.

import { readFileSync } from 'node:fs';

import Decimal from 'decimal.js';
import { z } from 'zod';

import type { Problem, Solution } from '@/services/solver/types';

const stockItemSchema = z.object({
  lengthMm: z.number().positive(),
  quantity: z.int().nonnegative().nullable(),
  cost: z.number().nonnegative(),
});

const jobSchema = z
  .looseObject({
    name: z.string(),
    barLengthMm: z.number().positive().optional(),
    stockItems: z.array(stockItemSchema).optional(),
    kerfMm: z.number().nonnegative(),
    trimMm: z.number().nonnegative(),
    items: z.array(z.object({ lengthMm: z.number().positive(), quantity: z.int().nonnegative() })),
  })
  .refine((job) => job.barLengthMm ?? job.stockItems, 'barLengthMm or stockItems is required');

/** One input line. Unknown keys, such as reference results, are kept and not interpreted. */
export type Job = z.infer<typeof jobSchema>;
export type JobStockItem = z.infer<typeof stockItemSchema>;

/** One output line. `lowerBound` counts bars for a job with `barLengthMm`, and cost otherwise. */
export interface JobResult {
  name: string;
  programs: { stockLengthMm: number; repeatCount: number; lengthsMm: number[] }[];
  lowerBound: number;
  isOptimal: boolean;
  elapsedMs: number;
}

/** Parses one job per line. Throws an error that names the first invalid line. */
export function parseJobs(text: string): Job[] {
  return text.split('\n').flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    try {
      return [jobSchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`Invalid job on line ${lineIndex + 1}: ${reason}`);
    }
  });
}

export function readJobs(filePath: string): Job[] {
  return parseJobs(readFileSync(filePath, 'utf8'));
}

export function getStockItems(job: Job): JobStockItem[] {
  if (job.stockItems || job.barLengthMm === undefined) return job.stockItems ?? [];
  return [{ lengthMm: job.barLengthMm, quantity: null, cost: 1 }];
}

/** The power of ten that makes every value an integer. */
function getScale(values: number[]): number {
  return 10 ** values.reduce((max, value) => Math.max(max, new Decimal(value).decimalPlaces()), 0);
}

function getCostScale(job: Job): number {
  return getScale(getStockItems(job).map((stockItem) => stockItem.cost));
}

/** The quantities of each distinct length. Rows of equal length are marks of one item. */
function groupQuantitiesByLength(job: Job): Map<number, number[]> {
  const quantitiesByLength = new Map(job.items.map((item) => [item.lengthMm, [] as number[]]));
  for (const item of job.items) quantitiesByLength.get(item.lengthMm)?.push(item.quantity);
  return quantitiesByLength;
}

/** Scales the job to integers, with the kerf and the trim folded into sizes and capacities. */
export function createProblem(job: Job): Problem {
  const stockItems = getStockItems(job);
  const lengthsMm = [...job.items, ...stockItems].map(({ lengthMm }) => lengthMm);
  const lengthScale = getScale([job.kerfMm, job.trimMm, ...lengthsMm]);
  const costScale = getCostScale(job);
  const convertToSize = (lengthMm: Decimal.Value): number =>
    Decimal.add(lengthMm, job.kerfMm).times(lengthScale).toNumber();
  return {
    items: Array.from(groupQuantitiesByLength(job), ([lengthMm, markDemands]) => ({
      size: convertToSize(lengthMm),
      markDemands,
    })),
    stockItems: stockItems.map(({ lengthMm, quantity, cost }) => ({
      capacity: convertToSize(Decimal.sub(lengthMm, job.trimMm)),
      cost: Decimal.mul(cost, costScale).toNumber(),
      availableCount: quantity,
    })),
  };
}

/** Translates a solution of `createProblem(job)` back to lengths. */
export function createJobResult(job: Job, solution: Solution, elapsedMs: number): JobResult {
  const stockItems = getStockItems(job);
  const lengthsMm = Array.from(groupQuantitiesByLength(job).keys());
  return {
    name: job.name,
    programs: solution.patterns.map(({ stockIndex, repeatCount, itemCounts }) => ({
      stockLengthMm: stockItems[stockIndex].lengthMm,
      repeatCount,
      lengthsMm: itemCounts.flatMap(({ itemIndex, count }) =>
        new Array<number>(count).fill(lengthsMm[itemIndex]),
      ),
    })),
    lowerBound: Decimal.div(solution.lowerBound, getCostScale(job)).toNumber(),
    isOptimal: solution.isOptimal,
    elapsedMs: Number(elapsedMs.toFixed(2)),
  };
}
