import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Column } from './Flex';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { createStyles, RADII, SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon?: Glyph;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  title: string;
  /** Says what to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, illustration, title, message, children } = props;
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      {illustration}
      {icon && (
        <Column align="center" justify="center" style={styles.iconTile}>
          <Icon glyph={icon} size={30} color="textSecondary" />
        </Column>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Column justify="center" style={useStyles().state}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={useColors().accent}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  state: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  iconTile: {
    width: 64,
    height: 64,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  text: { width: '100%', maxWidth: 360 },
}));
