import type { SectionType } from '@/services/model/section';
import { convertToMm, KG_PER_METRE_PER_LB_PER_FOOT } from '@/utils/units';

import type { Designation } from './parseDesignation';
import { createSection } from './sectionFormulas';
import type { SectionMatch } from './types';

/** `depth × weight`, in inches and lb/ft or in millimetres and kg/m. */
const AMERICAN_TYPES = new Map<string, SectionType>([
  ['W', 'I'],
  ['S', 'I'],
  ['HP', 'H'],
  ['C', 'U'],
  ['MC', 'U'],
  ['WT', 'T'],
]);

/** `depth × width × kg/m`. */
const BRITISH_TYPES = new Map<string, SectionType>([
  ['UB', 'I'],
  ['UKB', 'I'],
  ['UC', 'H'],
  ['UKC', 'H'],
  ['PFC', 'U'],
]);

const MAX_DEPTH_INCHES = 44;
const MAX_CHANNEL_DEPTH_INCHES = 18;
const MIN_DEPTH_MM = 75;
const MAX_DEPTH_MM = 1100;

/** The depth in a beam's name is nominal: a W14X730 is 22 in deep. A channel's depth is true. */
function createMatch(
  family: string,
  type: SectionType,
  depthMm: number,
  weightPerMetreKg: number,
): SectionMatch | null {
  // No rolled section weighs more than 4 kg/m per millimetre of depth.
  if (depthMm > convertToMm(MAX_DEPTH_INCHES, 'in') || weightPerMetreKg > 4 * depthMm) return null;
  const section = createSection(type, { heightMm: type === 'U' ? depthMm : null });
  return { section, weightPerMetreKg, source: 'DESIGNATION', family };
}

function findAmericanSection({ name, values }: Designation): SectionMatch | null {
  const type = AMERICAN_TYPES.get(name);
  if (!type || values.length !== 2) return null;
  const [depth, weight] = values;
  if (depth <= (type === 'U' ? MAX_CHANNEL_DEPTH_INCHES : MAX_DEPTH_INCHES)) {
    const weightPerMetreKg = Number((weight * KG_PER_METRE_PER_LB_PER_FOOT).toFixed(4));
    return createMatch(name, type, convertToMm(depth, 'in'), weightPerMetreKg);
  }
  // `C100X50` gives a flange width, and `HP200X10` is a bulb flat with its thickness.
  const isWeight = type === 'U' ? weight < depth / 5 : name !== 'HP' || weight > 40;
  const isMetricSize = depth >= MIN_DEPTH_MM && depth <= MAX_DEPTH_MM && weight > depth / 30;
  return isWeight && isMetricSize ? createMatch(name, type, depth, weight) : null;
}

function findBritishSection({ name, values }: Designation): SectionMatch | null {
  const type = BRITISH_TYPES.get(name);
  if (!type || values.length !== 3) return null;
  const [depthMm, , weight] = values;
  // A third value this small is a thickness.
  return weight > 0.08 * depthMm ? createMatch(name, type, depthMm, weight) : null;
}

/** Reads the sections whose designation ends in their weight. */
export function findWeightedSection(designation: Designation): SectionMatch | null {
  return findAmericanSection(designation) ?? findBritishSection(designation);
}
