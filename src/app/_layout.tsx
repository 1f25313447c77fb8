import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { ScreenStack } from '@/components/shell/ScreenStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts Home behind a screen that a link or a file opens. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <ScreenStack />
    </AppShell>
  );
}
