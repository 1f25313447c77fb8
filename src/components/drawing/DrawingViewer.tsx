import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import { type DrawingChoices, usePieceDrawing } from '@/hooks/drawing/usePieceDrawing';
import { useViewSize } from '@/hooks/drawing/useViewSize';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PieceGeometry } from '@/services/drawing/geometry/types';
import type { Piece } from '@/services/model/piece';

import { ProjectionSymbol } from './ProjectionSymbol';
import { ZoomableDrawing } from './ZoomableDrawing';

const TOOLBAR_HEIGHT = TOUCH_TARGET + SPACING.xs;

export interface DrawingViewerProps extends DrawingChoices {
  piece: Piece;
  geometry: PieceGeometry;
  onTrueScaleChange: (isTrueScale: boolean) => void;
}

/** Fills its parent with the drawing, its toolbar and its warnings. `children` end the toolbar. */
export function DrawingViewer(props: DrawingViewerProps & { children?: ReactNode }): ReactElement {
  const { piece, geometry, isTrueScale, onTrueScaleChange, children } = props;
  const styles = useStyles();
  const { t, formatMark, formatMaterial, formatLengthWithUnit } = useLocalizer();
  const [{ width, height }, measuredViewProps] = useViewSize();
  const viewport = { width, height: height - TOOLBAR_HEIGHT };
  const drawing = usePieceDrawing(geometry, viewport, props);
  const label = t('drawing.label', {
    mark: formatMark(piece.mark),
    material: formatMaterial(piece),
    length: formatLengthWithUnit(piece.lengthMm),
  });

  return (
    <>
      <View {...measuredViewProps} testID="drawing-viewer" style={styles.viewer}>
        {drawing && (
          <ZoomableDrawing
            key={[piece.id, width, height, drawing.width, drawing.height].join()}
            drawing={drawing}
            viewport={viewport}
            label={label}
          />
        )}
        <Row gap="sm" justify="space-between" style={styles.toolbar}>
          <View>
            {(isTrueScale || drawing?.hasBreaks) && (
              <Chip
                label={t('drawing.trueScale')}
                isSelected={isTrueScale}
                onPress={() => onTrueScaleChange(!isTrueScale)}
              />
            )}
          </View>
          <ProjectionSymbol isCompact={Boolean(children)} />
          {children}
        </Row>
      </View>
      {(drawing ?? geometry).warnings.map((warning) => (
        <Row key={warning} gap="sm" style={styles.warning}>
          <Icon glyph={TriangleAlert} size={16} color="warning" />
          <Text variant="caption" weight="medium" color="warning" style={styles.warningText}>
            {t(`drawing.warnings.${warning}`)}
          </Text>
        </Row>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1 },
  // Beside the zoom buttons.
  toolbar: {
    position: 'absolute',
    left: 2 * TOUCH_TARGET + SPACING.xs,
    right: SPACING.md,
    bottom: SPACING.xs,
    height: TOUCH_TARGET,
  },
  warning: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningSurface,
  },
  warningText: { flex: 1 },
}));
