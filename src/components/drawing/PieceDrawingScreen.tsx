import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import type { PieceBrowser } from '@/hooks/drawing/usePieceBrowser';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildPieceGeometry } from '@/services/drawing/geometry/buildPieceGeometry';
import { joinDetails } from '@/services/i18n/localizer';

import { DrawingViewer } from './DrawingViewer';
import { FullScreenDrawing } from './FullScreenDrawing';
import { MachiningList } from './MachiningList';
import { PiecePager } from './PiecePager';
import { PrintActions } from './PrintActions';

export function PieceDrawingScreen({ browser }: { browser: PieceBrowser }): ReactElement {
  const { piece } = browser;
  const { t, formatMark, formatMaterial, formatLengthWithUnit } = useLocalizer();
  const geometry = useMemo(() => buildPieceGeometry(piece), [piece]);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = useCallback(() => setIsFullScreen(false), []);
  const [isTrueScale, setIsTrueScale] = useState(false);
  const [highlightedGroupId, setHighlightedGroupId] = useState<string | null>(null);
  const viewerProps = {
    piece,
    geometry,
    isTrueScale,
    highlightedGroupId,
    onTrueScaleChange: setIsTrueScale,
  };

  if (isFullScreen) {
    return <FullScreenDrawing {...viewerProps} browser={browser} onExit={exitFullScreen} />;
  }

  const header = (
    <Header
      title={formatMark(piece.mark)}
      subtitle={joinDetails(
        `×${piece.quantity}`,
        formatMaterial(piece),
        formatLengthWithUnit(piece.lengthMm),
      )}
      actions={
        <IconButton
          icon={Maximize}
          label={t('drawing.fullScreen')}
          onPress={() => setIsFullScreen(true)}
        />
      }
    />
  );
  return (
    <Screen header={header} footer={<PrintActions browser={browser} />}>
      <RowCard style={styles.card}>
        <DrawingViewer {...viewerProps} />
      </RowCard>
      <Row style={styles.listHeader}>
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          style={styles.listTitle}
        >
          {t('drawing.machining')}
        </Text>
        <PiecePager browser={browser} />
      </Row>
      <MachiningList
        key={piece.id}
        geometry={geometry}
        highlightedGroupId={highlightedGroupId}
        onHighlight={setHighlightedGroupId}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SPACING.lg },
  listHeader: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.xs,
  },
  listTitle: { flex: 1 },
});
