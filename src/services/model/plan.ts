import { z } from 'zod';

import type { Algorithm, Goal } from '@/services/solver/types';

import { materialSchema } from './material';
import { pieceSchema } from './piece';
import { sawSettingsSchema, stockItemsSchema } from './stock';
import { idSchema, lengthSchema, timestampSchema } from './values';

/** In the order in which the app offers them. */
export const ALGORITHMS = [
  'OPTIMIZED_PLUS',
  'OPTIMIZED',
  'GROUPED',
  'HYBRID',
  'KNAPSACK',
  'GREEDY',
] as const satisfies Algorithm[];

export const GOALS = ['WASTE', 'CHANGES'] as const satisfies Goal[];

const cutRunSchema = pieceSchema
  .pick({ mark: true, colorIndex: true, lengthMm: true, angles: true })
  .extend({
    pieceId: idSchema,
    count: z.int().positive(),
    /** Set on completed cuts that count as waste instead of towards the piece's quantity. */
    rejection: z.enum(['SPOILED', 'PIECE_CHANGED']).nullable(),
  });

const offcutDisposalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('SCRAP') }),
  z.object({ type: z.literal('KEEP'), remnantId: idSchema, measuredLengthMm: lengthSchema }),
]);

const barGroupSchema = z.object({
  /** 1 for a bar that is a remnant or leaves one. */
  barCount: z.int().positive(),
  /** The remnant that the bar is, or `null` for new bars. */
  remnantId: idSchema.nullable(),
  /** Cuts are completed in order, so one count describes a bar's progress. */
  completedCutCount: z.int().nonnegative(),
  /** `null` while the offcut is still at the saw, where it can take more pieces. */
  offcutDisposal: offcutDisposalSchema.nullable(),
});

const programSchema = z.object({
  stockLengthMm: lengthSchema,
  /** The plan's settings, except on bars that were cut before the settings changed. */
  saw: sawSettingsSchema,
  /** In cutting order. */
  cutRuns: z.array(cutRunSchema).min(1),
  /** The furthest advanced first. Either all are remnants or none is. */
  barGroups: z.array(barGroupSchema).min(1),
  /** The program that the operator last chose or cut from. At most one per plan. */
  isAtSaw: z.boolean(),
});

export const planSchema = materialSchema.extend({
  algorithm: z.enum(ALGORITHMS),
  goal: z.enum(GOALS),
  createdAt: timestampSchema,
  revision: z.int().nonnegative(),
  saw: sawSettingsSchema,
  stockItems: stockItemsSchema,
  /** A program's number is its index plus one. */
  programs: z.array(programSchema),
  /** A proved bound on the cost of the planned pieces; see `getBarCost`. */
  lowerBoundMm: z.number().nonnegative(),
  /** The bound holds only while the bars that were started at the calculation stay started. */
  assumesStartedBars: z.boolean(),
  /** The total length of the remnants that the plan could choose from, which the bound allows for. */
  usableRemnantMm: z.number().nonnegative(),
  /** Bars that Greedy needs for the same pieces. `null` when the two are not comparable. */
  greedyBarCount: z.int().positive().nullable(),
  /** A slightly longer stock bar on which the same pieces take fewer bars. */
  nearMiss: z.object({ stockLengthMm: lengthSchema, barCount: z.int().positive() }).nullable(),
});

/** Consecutive cuts of one piece, with the values that the piece had when it was planned. */
export type CutRun = z.infer<typeof cutRunSchema>;

/** Physical bars of one program that are in the same state. */
export type BarGroup = z.infer<typeof barGroupSchema>;

/** Bars with the same cut sequence. */
export type Program = z.infer<typeof programSchema>;

/** The cutting plan of one material, with its cutting progress. */
export type Plan = z.infer<typeof planSchema>;

export function isOptimizedAlgorithm(algorithm: Algorithm): boolean {
  return algorithm === 'OPTIMIZED' || algorithm === 'OPTIMIZED_PLUS';
}

export function hasGoal(algorithm: Algorithm): boolean {
  return algorithm === 'GROUPED' || isOptimizedAlgorithm(algorithm);
}
