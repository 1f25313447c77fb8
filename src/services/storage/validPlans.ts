import { z } from 'zod';

import { planSchema } from '@/services/model/plan';
import { findPlanViolation } from '@/services/planning/validatePlan';

/** Plans that are read from storage or a file must be cuttable, not just well-formed. */
export const validPlansSchema = z.array(
  planSchema.refine((plan) => findPlanViolation(plan) === null, 'The plan fails validatePlan'),
);
