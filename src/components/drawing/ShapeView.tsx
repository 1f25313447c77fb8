import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { type Colors, FONT_FAMILIES, useColors } from '@/components/ui/theme';
import {
  formatPathData,
  formatTextTransform,
  resolvePaint,
} from '@/services/drawing/shapes/svgAttributes';
import type { Bounds, Drawing, Palette, Shape, Size } from '@/services/drawing/shapes/types';

interface ShapeViewProps {
  drawing: Drawing;
  /** Defaults to the drawing's own. Android allocates a bitmap of this size. */
  size?: Size;
  /** The part of the drawing that is fitted into `size`. Defaults to all of it. */
  region?: Bounds;
}

function getPalette(colors: Colors): Palette {
  return {
    paper: colors.surface,
    ink: colors.text,
    secondaryInk: colors.textSecondary,
    material: colors.steel,
    dimension: colors.dimension,
    highlight: colors.accent,
    waste: colors.surfaceMuted,
    hatch: colors.inputBorder,
  };
}

const ShapeElement = memo(function ShapeElement({ shape }: { shape: Shape }): ReactElement {
  const palette = getPalette(useColors());
  const fill = resolvePaint(shape.fill, palette);
  if (shape.type === 'text') {
    return (
      <Text
        transform={formatTextTransform(shape)}
        textAnchor="middle"
        fontFamily={shape.isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        fontSize={shape.fontSize}
        fill={fill}
      >
        {shape.text}
      </Text>
    );
  }
  return (
    <Path
      d={formatPathData(shape.subpaths)}
      fill={fill}
      fillRule="evenodd"
      fillOpacity={shape.fillOpacity}
      stroke={resolvePaint(shape.stroke, palette)}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dashPattern}
      strokeLinejoin="round"
    />
  );
});

/** Draws a shape list on screen. The parent supplies the screen-reader label. */
export const ShapeView = memo(function ShapeView({
  drawing,
  size = drawing,
  region = { minX: 0, minY: 0, maxX: drawing.width, maxY: drawing.height },
}: ShapeViewProps): ReactElement {
  const { minX, minY, maxX, maxY } = region;
  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`${minX} ${minY} ${maxX - minX} ${maxY - minY}`}
      style={{ pointerEvents: 'none' }}
    >
      {drawing.shapes.map((shape, index) => (
        <ShapeElement key={index} shape={shape} />
      ))}
    </Svg>
  );
});
