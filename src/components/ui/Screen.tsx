import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterLayoutHandler } from './footerHeight';
import { SaveFailureBanner } from './SaveFailureBanner';
import { CONTENT_COLUMN, createStyles, SPACING } from './theme';

interface ScreenProps {
  header?: ReactNode;
  /** The actions at the bottom. */
  footer?: ReactNode;
  /** Keeps the footer above the keyboard. For a `List`; a `ScrollContent` makes room itself. */
  resizesForKeyboard?: boolean;
  /** Usually one `ScrollContent` or `List`. */
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { header, footer, resizesForKeyboard = false, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const handleFooterLayout = useFooterLayoutHandler();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={resizesForKeyboard}
      // The keyboard covers the home indicator, so that inset needs no room above it.
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <View style={[styles.body, sideInsets, { paddingTop: top }]}>
        <View style={[styles.body, CONTENT_COLUMN]}>
          {header}
          <SaveFailureBanner />
          {children}
        </View>
      </View>
      <View
        onLayout={handleFooterLayout}
        style={[Boolean(footer) && styles.footer, sideInsets, { paddingBottom: bottom }]}
      >
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
