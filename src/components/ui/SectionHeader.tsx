import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';
import { SPACING } from './theme';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  title: { flexShrink: 1 },
});
