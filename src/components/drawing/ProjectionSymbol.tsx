import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { drawProjectionSymbol } from '@/services/drawing/piece/drawProjectionSymbol';

import { ShapeView } from './ShapeView';

const MIN_WINDOW_WIDTH_FOR_NAME = 375;

export function ProjectionSymbol({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useLocalizer();
  const { projection } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row accessible role="img" aria-label={t(`drawing.projectionLabels.${projection}`)} gap="xs">
      {!isCompact && width / fontScale >= MIN_WINDOW_WIDTH_FOR_NAME && (
        <Text variant="caption" color="textSecondary">
          {t(`drawing.projections.${projection}`)}
        </Text>
      )}
      <ShapeView drawing={drawProjectionSymbol(projection)} />
    </Row>
  );
}
