/** The rectangular blank of a timber part. */
export interface Blank {
  lengthMm: number;
  heightMm: number;
  widthMm: number;
}

export type PartEnd = 'start' | 'end';

/** A point on a reference side. Sides 1 to 4 are the long faces; others cannot be drawn. */
export interface SidePoint {
  side: number;
  xMm: number;
  yMm: number;
}

/** For both angles, 90 is square. */
export interface EndCut extends SidePoint {
  type: 'END_CUT';
  end: PartEnd;
  depthMm: number;
  angleDeg: number;
  inclinationDeg: number;
}

export interface Drilling extends SidePoint {
  type: 'DRILLING';
  diameterMm: number;
  /** 0 goes through. */
  depthMm: number;
}

export interface Lap extends SidePoint {
  type: 'LAP';
  /** The lap extends from x away from this end. */
  end: PartEnd;
  lengthMm: number;
  /** Its extent across the side. `Infinity` reaches the far edge. */
  nearYMm: number;
  farYMm: number;
  depthMm: number;
  angleDeg: number;
  /** Whether its floor is parallel to the side, and its walls are perpendicular to it. */
  isLevel: boolean;
}

export interface Marking extends SidePoint {
  type: 'MARKING';
  /** From the reference edge. */
  angleDeg: number;
  /** `null` crosses the whole side. */
  lengthMm: number | null;
}

export interface TextMarking extends SidePoint {
  type: 'TEXT';
  text: string;
  heightMm: number;
  angleDeg: number;
}

export type Processing = EndCut | Drilling | Lap | Marking | TextMarking;

/** A part as BTL and BTLx both describe it. */
export interface TimberPart extends Blank {
  mark: string;
  grade: string;
  quantity: number | null;
  /** `null` stands for a processing that the piece model cannot hold. */
  processings: (Processing | null)[];
}
