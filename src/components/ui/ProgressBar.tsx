import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Names the bar for screen readers. */
  label: string;
  isInverse?: boolean;
}

export function ProgressBar({ fraction, label, isInverse }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isInverse && styles.inverseTrack]}
    >
      <View style={[styles.track, styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceMuted },
  inverseTrack: { backgroundColor: colors.inverseBorder },
  fill: { backgroundColor: colors.accent },
}));
