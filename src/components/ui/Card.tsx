import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, RADII, SPACING } from './theme';

interface CardProps extends ViewProps {
  /** The dark card of a screen's headline figures. Its text uses the `inverse` colours. */
  isInverse?: boolean;
}

/** A padded surface whose children are spaced evenly. */
export function Card({ isInverse = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, isInverse && styles.inverse, style]} {...viewProps} />
  );
}

export function Divider({ isInverse = false }: { isInverse?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInverse && styles.inverseDivider]} />;
}

/** A surface of edge-to-edge rows, with a divider between each two. */
export function RowCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[useStyles().card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  inverse: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse },
  divider: { height: 1, backgroundColor: colors.border },
  inverseDivider: { backgroundColor: colors.inverseBorder },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
