export interface Point {
  x: number;
  y: number;
}

export interface Polyline {
  points: Point[];
  isClosed: boolean;
}

export interface Circle {
  center: Point;
  radius: number;
}

export type Subpath = Polyline | Circle;

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Size {
  width: number;
  height: number;
}

type ColorRole =
  'paper' | 'ink' | 'secondaryInk' | 'material' | 'dimension' | 'highlight' | 'waste' | 'hatch';

/** Each renderer resolves the roles, so one drawing serves light mode, dark mode and print. */
export type Palette = Record<ColorRole, string>;

export type Paint = ColorRole | { color: string };

/** Subpaths of one style. They are filled by the even-odd rule. */
export interface PathShape {
  type: 'path';
  subpaths: Subpath[];
  fill?: Paint;
  fillOpacity?: number;
  stroke?: Paint;
  strokeWidth?: number;
  dashPattern?: number[];
}

/** One line of text. `x` and `y` are the centre of its box. */
export interface TextShape extends Point {
  type: 'text';
  text: string;
  fontSize: number;
  fill: Paint;
  isBold?: boolean;
  /** Reads from bottom to top. */
  isVertical?: boolean;
}

export type Shape = PathShape | TextShape;
export type PathStyle = Omit<PathShape, 'type' | 'subpaths'>;
export type TextStyle = Omit<TextShape, 'type' | 'text' | 'x' | 'y'>;

/** Shapes in painting order, with the origin at the top left and y pointing down. */
export interface Drawing extends Size {
  shapes: Shape[];
}
