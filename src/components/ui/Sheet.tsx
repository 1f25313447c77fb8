import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/hooks/toast';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLocalizer } from '@/hooks/useLocalizer';

import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { useSheetRegistration } from './SheetHost';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { CONTENT_COLUMN, createStyles, RADII, SPACING } from './theme';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

const ANIMATION = { duration: 220 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Unmounts the sheet. Called by its Close button, a drag, the backdrop and Android's Back. */
  onClose: () => void;
  /** For a running task: only the sheet's own buttons and Android's Back end it. */
  isPersistent?: boolean;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** They pass through a portal one render late, so a field must keep its text among them. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps & { isPersistent?: boolean }): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={props.isPersistent ? 'none' : 'close'}
    />
  );
}

function PersistentBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} isPersistent />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetTitle({ title, subtitle, onClose, isPersistent }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <Row>
      <Column flex={1}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </Column>
      {!isPersistent && (
        <IconButton
          icon={X}
          label={t('common.close')}
          color="textSecondary"
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </Row>
  );
}

function SheetBody(props: SheetProps & { bottomInset: number }): ReactElement {
  const { title, footer, bottomInset, children } = props;
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef } = useFocusedFieldScroll();
  const paddingBottom = SPACING.lg + bottomInset;
  // The sheet takes the height of its scrolling content, so the footer lies over that padding.
  const contentPadding = { paddingBottom: footer ? footerHeight : paddingBottom };
  return (
    <Column role="dialog" aria-label={title} flex={1}>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, styles.scrolling, contentPadding]}
        >
          <SheetTitle {...props} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.content, styles.footer, { marginTop: -footerHeight, paddingBottom }]}
        >
          {footer}
        </Column>
      )}
    </Column>
  );
}

/** A bottom sheet that is open while it is mounted. It scrolls, and stays above the keyboard. */
export function Sheet(props: SheetProps): ReactElement {
  const { onClose, isPersistent = false } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardHeight();

  useSheetRegistration();
  useBackButton(onClose);
  // The Undo button of an earlier toast would change the data that the sheet was opened for.
  useEffect(hideToast, []);

  return (
    <Portal>
      <BottomSheet
        // By default the sheet is one element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top}
        // After a resize the library ignores a move to the very top, so the sheet stops short of it.
        maxDynamicContentSize={frame.height - insets.top - keyboardHeight - SPACING.sm}
        bottomInset={keyboardHeight}
        enablePanDownToClose={!isPersistent}
        backdropComponent={isPersistent ? PersistentBackdrop : Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={onClose}
        style={styles.sheet}
      >
        <SheetBody {...props} bottomInset={keyboardHeight > 0 ? 0 : insets.bottom} />
      </BottomSheet>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  scrolling: { gap: SPACING.md },
  footer: { paddingTop: SPACING.md, backgroundColor: colors.surface },
  closeButton: { marginRight: -SPACING.md },
}));
