import { StatusBar } from 'expo-status-bar';
import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING } from '@/components/ui/theme';
import { useLandscape } from '@/hooks/drawing/useLandscape';
import type { PieceBrowser } from '@/hooks/drawing/usePieceBrowser';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocalizer } from '@/hooks/useLocalizer';

import { DrawingViewer, type DrawingViewerProps } from './DrawingViewer';
import { PiecePager } from './PiecePager';

interface FullScreenDrawingProps extends DrawingViewerProps {
  browser: PieceBrowser;
  onExit: () => void;
}

export function FullScreenDrawing({
  browser,
  onExit,
  ...viewerProps
}: FullScreenDrawingProps): ReactElement {
  useLandscape();
  useBackButton(onExit);
  const styles = useStyles();
  const { t, formatMark } = useLocalizer();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // Height is scarce in landscape, so the title shares the toolbar's row.
  const isLandscape = width > height;
  const titleBar = (
    <Row flex={1}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        align={isLandscape ? 'center' : 'left'}
        style={styles.title}
      >
        {formatMark(browser.piece.mark)}
      </Text>
      <PiecePager browser={browser} />
      <IconButton icon={Minimize} label={t('drawing.exitFullScreen')} onPress={onExit} />
    </Row>
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar hidden />
      {!isLandscape && <Row style={styles.header}>{titleBar}</Row>}
      <DrawingViewer {...viewerProps}>{isLandscape && titleBar}</DrawingViewer>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { padding: SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.md },
}));
