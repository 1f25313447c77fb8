import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Column, Row } from './Flex';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, type Tone, TONES, useColors } from './theme';

interface NoticeProps {
  tone: Tone;
  icon: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted message. Its action moves below the text when the two do not fit on one line. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { text, surface } = TONES[tone];
  return (
    <Row wrap justify="flex-end" style={[styles.notice, { backgroundColor: useColors()[surface] }]}>
      <Row gap="md" style={styles.body}>
        <Icon glyph={icon} size={22} color={text} />
        <Column style={styles.text}>
          <Text variant="strong" color={text}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="detail" color={text}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {action && (
        <Button variant="plain" size="small" color={text} style={styles.action} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  body: { flexGrow: 1, maxWidth: '100%', paddingRight: SPACING.sm },
  // Its touch target reaches into the padding.
  action: { marginVertical: -SPACING.sm },
  text: { flexShrink: 1 },
});
