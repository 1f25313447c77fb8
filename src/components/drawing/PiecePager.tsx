import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { PieceBrowser } from '@/hooks/drawing/usePieceBrowser';
import { useLocalizer } from '@/hooks/useLocalizer';

export function PiecePager({ browser }: { browser: PieceBrowser }): ReactElement | null {
  const { t } = useLocalizer();
  const { pieces, index, showPiece } = browser;
  if (pieces.length === 1) return null;
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('drawing.previousPiece')}
        disabled={index === 0}
        onPress={() => showPiece(index - 1)}
      />
      <Text variant="label" aria-live="polite">
        {t('drawing.piecePosition', { number: index + 1, total: pieces.length })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('drawing.nextPiece')}
        disabled={index === pieces.length - 1}
        onPress={() => showPiece(index + 1)}
      />
    </Row>
  );
}
