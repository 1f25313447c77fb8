import type { Face, MachiningOf } from '@/services/model/machining';
import type { SectionType } from '@/services/model/section';

import type { Bounds, Point, Polyline, Subpath } from '../shapes/types';

// Every coordinate in this directory is in millimetres on a face, as in the machining model.

/** A section with every dimension filled in. An assumed size is drawn but never dimensioned. */
export interface DrawnSection {
  type: SectionType;
  heightMm: number;
  widthMm: number;
  webThicknessMm: number;
  flangeThicknessMm: number;
  radiusMm: number;
  isHeightKnown: boolean;
  isWidthKnown: boolean;
}

export interface Interval {
  min: number;
  max: number;
}

export type PieceEnd = 'START' | 'END';

/** `UNROLLED` is the surface of a round section laid flat. */
export type ViewName = Face | 'UNROLLED';

/** Overall, along x and along y. */
interface Extent {
  lengthMm: number;
  widthMm: number;
}

/** What a feature is, without where it is. */
export type FeatureSpec =
  | Pick<MachiningOf<'HOLE'>, 'type' | 'diameterMm' | 'depthMm' | 'finish'>
  | ({ type: 'SLOT'; depthMm: number | null; angleDeg: number } & Extent)
  | ({ type: 'OPENING' } & Extent)
  | ({ type: 'NOTCH'; end: PieceEnd | null } & Extent)
  | ({ type: 'POCKET'; depthMm: number | null } & Extent)
  | { type: 'ANGLED_CUT'; angleDeg: number; end: PieceEnd }
  | { type: 'TEXT_MARKING'; text: string; isVertical: boolean }
  | { type: 'LINE_MARKING' }
  | { type: 'PUNCH_MARK' };

/** The points that get a running dimension along each axis. */
interface DimensionPoints {
  xPoints: Point[];
  yPoints: Point[];
}

export interface OutlineDimensions extends DimensionPoints {
  arcs: { radiusMm: number; middle: Point }[];
}

export interface Feature extends OutlineDimensions {
  /** Shared by equal features of one face. */
  groupId: string;
  viewName: ViewName;
  spec: FeatureSpec;
  subpath: Subpath;
  /** The centre of a hole or slot, the start of a marking, or else the lowest x and y. */
  position: Point;
}

/** A row of the machining list. */
export interface FeatureGroup {
  id: string;
  viewName: ViewName;
  spec: FeatureSpec;
  features: Feature[];
}

/** The material as seen from one side. */
export interface ViewBody {
  /** Opaque outlines, the farthest first. */
  layers: Polyline[];
  visibleEdges: Polyline[];
  hiddenEdges: Polyline[];
  centerLines: Polyline[];
  /** Pockets of other faces that are seen from the side, open towards their face. */
  recesses: Polyline[];
}

export interface View extends ViewBody, DimensionPoints {
  name: ViewName;
  bounds: Bounds;
  features: Feature[];
  /** Features of the opposite face that come through to this one. They have no dimensions here. */
  throughFeatures: Feature[];
}

export type DrawingWarning =
  'SECTION_UNKNOWN' | 'CUTS_CROSS' | 'OUTLINE_DIFFERS' | 'ANGLES_DIFFER' | 'MACHINING_OUTSIDE';

export interface PieceGeometry {
  /** The x from which the overall length runs. A few files put the origin inside the piece. */
  startMm: number;
  lengthMm: number;
  profile: string;
  section: DrawnSection;
  /** In the order in which the piece shows them as it rolls: bottom, front, top, rear. */
  views: View[];
  groups: FeatureGroup[];
  warnings: DrawingWarning[];
}
