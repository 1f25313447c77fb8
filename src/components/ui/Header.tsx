import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';

import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { SPACING } from './theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for a task that the user leaves, such as an import or a selection. */
  exit?: 'back' | 'close';
  onExit?: () => void;
  /** Up to three `IconButton`s. */
  actions?: ReactNode;
}

export function Header(props: HeaderProps): ReactElement {
  const { title, subtitle, exit = 'back', onExit = navigateBack, actions } = props;
  const { t } = useLocalizer();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        size="regular"
        onPress={onExit}
      />
      <Column flex={1} style={!actions && styles.soleTitle}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingRight: SPACING.xs },
  soleTitle: { paddingRight: SPACING.md },
});
