import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CONTENT_COLUMN, SPACING } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';

/** The advance of a digit of the typeface, per unit of font size. No other sign of a length is wider. */
const DIGIT_WIDTH = 0.6;
const WINDOW_HEIGHT_SHARE = 0.135;

/** A length as large as the window allows on one line. */
export function LargeLength({ lengthMm }: { lengthMm: number }): ReactElement {
  const { formatLength, formatLengthWithUnit } = useLocalizer();
  const { width, height } = useWindowDimensions();
  const text = formatLength(lengthMm);
  const lineWidth = Math.min(width, CONTENT_COLUMN.maxWidth) - 2 * SPACING.lg;
  const fontSize = Math.floor(
    Math.min(height * WINDOW_HEIGHT_SHARE, lineWidth / (text.length * DIGIT_WIDTH)),
  );
  useAnnouncement(formatLengthWithUnit(lengthMm));
  return (
    <Text
      role="heading"
      aria-label={formatLengthWithUnit(lengthMm)}
      allowFontScaling={false}
      weight="semibold"
      align="center"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15), letterSpacing: -fontSize / 50 }}
    >
      {text}
    </Text>
  );
}
