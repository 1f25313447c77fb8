import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { CONTENT_COLUMN, createStyles, SPACING } from '@/components/ui/theme';

interface ErrorScreenProps {
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children: ReactNode;
}

/** Fills the window, and needs no navigator, so the error boundary can show it too. */
export function ErrorScreen({ title, message, children }: ErrorScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} title={title} message={message} />
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  actions: { ...CONTENT_COLUMN, padding: SPACING.lg },
}));
