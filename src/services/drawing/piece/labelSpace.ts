import { sumBy } from '@/utils/collections';

import type { PieceEnd } from '../geometry/types';
import { measureText } from '../shapes/text';

import { CALLOUT_GAP, FONT_SIZE, LABEL_GAP, LABEL_PITCH } from './styles';
import type { Ordinate, ViewLabels } from './viewLabels';

const MIN_LEADER_LENGTH = 9;
const MAX_LEADER_LENGTH = 40;
const CAPTION_GAP = 6;
const CALLOUT_LEADER_HEIGHT = 11;

/**
 * The room that one view's labels need. Each kind of label has a strip to itself, so labels can
 * only meet their own kind, along one axis.
 */
export interface LabelSpace {
  /** For the caption and the callouts. */
  above: number;
  /** For the x ordinates. */
  below: number;
  /** For the y ordinates. */
  left: number;
  /** For the angles, on each side of the piece. */
  gutters: Record<PieceEnd, number>;
  captionWidth: number;
  calloutsWidth: number;
  ordinatesWidth: number;
  minColumnHeight: number;
}

export function getMaxTextWidth(labels: { text: string }[]): number {
  return labels.reduce((max, { text }) => Math.max(max, measureText(text, FONT_SIZE)), 0);
}

/** More ordinates fan out farther, and need longer leaders to stay apart. */
export function getLeaderLength(ordinates: Ordinate[]): number {
  return Math.min(MAX_LEADER_LENGTH, MIN_LEADER_LENGTH + 0.7 * ordinates.length);
}

export function getCalloutWidth({ text }: { text: string }): number {
  return measureText(text, FONT_SIZE) + CALLOUT_GAP;
}

function getOrdinateDepth(ordinates: Ordinate[]): number {
  if (ordinates.length === 0) return 0;
  return getLeaderLength(ordinates) + LABEL_GAP + getMaxTextWidth(ordinates);
}

export function measureLabelSpace(labels: ViewLabels): LabelSpace {
  const { caption, xOrdinates, yOrdinates, callouts, angleLabels } = labels;
  const startLabels = angleLabels.filter(({ end }) => end === 'START');
  const endLabels = angleLabels.filter(({ end }) => end === 'END');
  const getGutter = (texts: { text: string }[]): number =>
    texts.length === 0 ? 0 : getMaxTextWidth(texts) + LABEL_GAP;
  return {
    above: FONT_SIZE + (callouts.length > 0 ? CALLOUT_LEADER_HEIGHT : CAPTION_GAP),
    below: Math.max(LABEL_PITCH / 2, getOrdinateDepth(xOrdinates)),
    left: getOrdinateDepth(yOrdinates),
    gutters: { START: getGutter(startLabels), END: getGutter(endLabels) },
    captionWidth: getCalloutWidth({ text: caption }),
    calloutsWidth: sumBy(callouts, getCalloutWidth),
    ordinatesWidth: xOrdinates.length * LABEL_PITCH,
    minColumnHeight:
      Math.max(yOrdinates.length, startLabels.length, endLabels.length) * LABEL_PITCH,
  };
}
