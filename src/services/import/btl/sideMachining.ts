import type { Face, Machining, Vertex } from '@/services/model/machining';

import { roundMeasurement } from '../fields';

import type { Blank, EndCut, Lap, Marking, Processing } from './types';

const FACES_BY_SIDE: Face[] = ['BOTTOM', 'REAR', 'TOP', 'FRONT'];
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A reference side as a face of the piece model. */
interface SideFrame {
  face: Face;
  sizeMm: number;
  toVertex: (xMm: number, yMm: number) => Vertex;
}

export function isLongSide(side: number): boolean {
  return FACES_BY_SIDE[side - 1] !== undefined;
}

/** Whether a line at `angleDeg` to the reference edge crosses the side. */
export function isCrossingAngle(angleDeg: number): boolean {
  return angleDeg >= 1 && angleDeg <= 179;
}

function createSideFrame(side: number, blank: Blank): SideFrame {
  const face = FACES_BY_SIDE[side - 1];
  const sizeMm = face === 'FRONT' || face === 'REAR' ? blank.heightMm : blank.widthMm;
  const isReversed = face === 'REAR' || face === 'TOP';
  return {
    face,
    sizeMm,
    toVertex: (xMm, yMm) => ({
      xMm: roundMeasurement(xMm),
      yMm: roundMeasurement(isReversed ? sizeMm - yMm : yMm),
      radiusMm: 0,
    }),
  };
}

function convertLap(lap: Lap, { face, sizeMm, toVertex }: SideFrame): Machining | null {
  if (!lap.isLevel || !isCrossingAngle(lap.angleDeg) || lap.depthMm <= 0) return null;
  const direction = lap.end === 'start' ? 1 : -1;
  const angle = lap.angleDeg * RADIANS_PER_DEGREE;
  const spanMm = lap.lengthMm / Math.sin(angle);
  const nearYMm = Math.max(0, lap.nearYMm);
  const farYMm = Math.min(sizeMm, lap.farYMm);
  const getCorner = (offsetMm: number, yMm: number): Vertex =>
    toVertex(lap.xMm + direction * (offsetMm + (yMm - lap.yMm) / Math.tan(angle)), yMm);

  const vertices = [
    getCorner(0, nearYMm),
    getCorner(spanMm, nearYMm),
    getCorner(spanMm, farYMm),
    getCorner(0, farYMm),
  ];
  return { type: 'CUTOUT', face, vertices, depthMm: lap.depthMm };
}

function convertMarking(marking: Marking, { face, sizeMm, toVertex }: SideFrame): Machining {
  const { xMm, yMm, lengthMm, angleDeg } = marking;
  const angle =
    (lengthMm !== null || isCrossingAngle(angleDeg) ? angleDeg : 90) * RADIANS_PER_DEGREE;
  const distancesMm =
    lengthMm === null ? [-yMm / Math.sin(angle), (sizeMm - yMm) / Math.sin(angle)] : [0, lengthMm];
  const vertices = distancesMm.map((distanceMm) =>
    toVertex(xMm + distanceMm * Math.cos(angle), yMm + distanceMm * Math.sin(angle)),
  );
  return { type: 'LINE_MARKING', face, vertices };
}

/** Converts a processing on a long side. Returns `null` when the piece model cannot hold it. */
export function convertSideProcessing(
  processing: Exclude<Processing, EndCut>,
  blank: Blank,
): Machining | null {
  const frame = createSideFrame(processing.side, blank);
  const { xMm, yMm } = frame.toVertex(processing.xMm, processing.yMm);
  const point = { face: frame.face, xMm, yMm };

  switch (processing.type) {
    case 'LAP':
      return convertLap(processing, frame);
    case 'MARKING':
      return convertMarking(processing, frame);
    case 'TEXT': {
      const { text, heightMm, angleDeg } = processing;
      return { type: 'TEXT_MARKING', ...point, text, heightMm, angleDeg };
    }
    case 'DRILLING': {
      const { diameterMm } = processing;
      const depthMm = processing.depthMm > 0 ? processing.depthMm : null;
      return diameterMm > 0
        ? { type: 'HOLE', ...point, diameterMm, depthMm, finish: 'PLAIN' }
        : null;
    }
  }
}
