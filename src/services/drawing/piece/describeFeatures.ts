import type { Localizer } from '@/services/i18n/localizer';
import { MM_PER_UNIT, scaleLength } from '@/utils/units';

import { isWebView } from '../geometry/faces';
import type { DrawnSection, FeatureGroup, FeatureSpec } from '../geometry/types';

const METRIC_STEP_MM = 0.1;
const IMPERIAL_STEP_MM = MM_PER_UNIT.in / 16;
/** A file rounds an exact sixteenth to two decimals of a millimetre. */
const FILE_ROUNDING_MM = 0.02;

/** Lengths with the same count read the same on a drawing. */
export function countDimensionSteps(lengthMm: number, { unitSystem }: Localizer): number {
  const stepMm = unitSystem === 'MILLIMETRES' ? METRIC_STEP_MM : IMPERIAL_STEP_MM;
  return Math.sign(lengthMm) * Math.round(scaleLength(Math.abs(lengthMm)) / scaleLength(stepMm));
}

/** Formats to 0.1 mm, or to 1/16 in with a sign when that is not exact. */
export function formatDimension(lengthMm: number, localizer: Localizer): string {
  const stepCount = countDimensionSteps(lengthMm, localizer);
  if (stepCount === 0) return '0';
  if (localizer.unitSystem === 'MILLIMETRES') {
    return localizer.formatLength(stepCount * METRIC_STEP_MM);
  }
  const roundedMm = stepCount * IMPERIAL_STEP_MM;
  return localizer.formatLength(
    Math.abs(roundedMm - lengthMm) <= FILE_ROUNDING_MM ? roundedMm : lengthMm,
  );
}

export function formatRadius(radiusMm: number, localizer: Localizer): string {
  return `R${formatDimension(radiusMm, localizer)}`;
}

function describeOutline(spec: FeatureSpec, localizer: Localizer): string {
  const format = (lengthMm: number): string => formatDimension(lengthMm, localizer);
  if (spec.type === 'HOLE') return `Ø${format(spec.diameterMm)}`;
  if (spec.type === 'ANGLED_CUT') return localizer.formatAngle(Math.abs(spec.angleDeg));
  if (spec.type === 'TEXT_MARKING') return localizer.t('drawing.quotedText', { text: spec.text });
  if (!('lengthMm' in spec)) return '';
  const extent = `${format(spec.lengthMm)} × ${format(spec.widthMm)}`;
  const isSkewed = spec.type === 'SLOT' && spec.angleDeg !== 0;
  return isSkewed ? `${extent}, ${localizer.formatAngle(spec.angleDeg)}` : extent;
}

/** `Ø18`, `80 × 40`, `15°` or `Ø12, 40 deep`. */
export function describeSize(spec: FeatureSpec, localizer: Localizer): string {
  const size = describeOutline(spec, localizer);
  if (!('depthMm' in spec) || spec.depthMm === null) return size;
  return localizer.t('drawing.sizeWithDepth', {
    size,
    depth: formatDimension(spec.depthMm, localizer),
  });
}

/** `4 holes Ø18`. */
export function describeGroup(
  { spec, features, viewName }: FeatureGroup,
  localizer: Localizer,
): string {
  return localizer.t(`drawing.features.${spec.type === 'HOLE' ? spec.finish : spec.type}`, {
    // An angled cut that two views show is one cut.
    count: features.filter((feature) => feature.viewName === viewName).length,
    size: describeSize(spec, localizer),
  });
}

function describeFace(
  { viewName, spec }: FeatureGroup,
  { type }: DrawnSection,
  { t }: Localizer,
): string {
  const hasFlanges = type === 'I' || type === 'H' || type === 'U';
  if (!hasFlanges || viewName === 'UNROLLED') return t(`drawing.views.${viewName}`);
  if (spec.type === 'ANGLED_CUT' && !isWebView(viewName)) return t('drawing.flanges');
  return t(`drawing.walls.${viewName}`);
}

/** `Top flange` or `End, web`. */
export function describeLocation(
  group: FeatureGroup,
  section: DrawnSection,
  localizer: Localizer,
): string {
  const face = describeFace(group, section, localizer);
  const end = 'end' in group.spec && group.spec.end;
  return end ? localizer.t(`drawing.ends.${end}`, { face: face.toLowerCase() }) : face;
}
