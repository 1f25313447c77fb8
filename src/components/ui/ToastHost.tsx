import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { hideToast, type ToastContent } from '@/hooks/toast';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from './Button';
import { Row } from './Flex';
import { useFooterHeight } from './footerHeight';
import { Icon } from './Icon';
import { Text } from './Text';
import { CONTENT_COLUMN, createStyles, RADII, SPACING } from './theme';

function ToastMessage({ message, tone, onUndo }: ToastContent): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();

  function undo(): void {
    hideToast();
    onUndo?.();
  }

  return (
    <View style={styles.frame}>
      <Row role="status" gap="sm" style={styles.toast}>
        {tone === 'error' && <Icon glyph={CircleAlert} color="inverseWarning" />}
        <Text variant="detail" weight="medium" color="inverseText" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Button
            label={t('common.undo')}
            variant="plain"
            size="small"
            color="accent"
            onPress={undo}
          />
        )}
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Shows the toasts of `showToast`, above the focused screen's footer and the keyboard. */
export function ToastHost(): ReactElement {
  const bottom = useFooterHeight() + useKeyboardHeight();
  return (
    <View style={[hostStyles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={SPACING.sm}
        avoidKeyboard={false}
      />
    </View>
  );
}

const hostStyles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

const useStyles = createStyles((colors) => ({
  frame: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  toast: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1, paddingVertical: 14, paddingRight: SPACING.sm },
}));
