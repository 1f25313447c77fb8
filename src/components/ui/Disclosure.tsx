import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET } from './theme';

interface DisclosureProps {
  title: string;
  isInitiallyOpen: boolean;
  /** Resolves to `false` to stay open, so that an invalid field is never hidden. */
  validateContent: () => Promise<boolean>;
  children: ReactNode;
}

/** Keeps fields that few jobs need out of the way. */
export function Disclosure(props: DisclosureProps): ReactElement {
  const { title, isInitiallyOpen, validateContent, children } = props;
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  async function toggleContent(): Promise<void> {
    if (!isOpen || (await validateContent())) setIsOpen(!isOpen);
  }

  return (
    <>
      <Pressable aria-expanded={isOpen} onPress={toggleContent} style={styles.toggle}>
        <Text variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="textSecondary" />
      </Pressable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACING.sm,
  },
  title: { flex: 1 },
});
