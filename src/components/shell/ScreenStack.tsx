import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { useColors } from '@/components/ui/theme';
import { ProjectStateProvider } from '@/hooks/useProjectStore';

/** A native stack whose screens draw their own header and can open sheets. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        // From iOS 26 a swipe anywhere goes back, which a glove or a panned drawing would trigger.
        fullScreenGestureEnabled: false,
        contentStyle,
      }}
      screenLayout={(screen) => (
        <ProjectStateProvider>
          <SheetHost>{screen.children}</SheetHost>
        </ProjectStateProvider>
      )}
    >
      {children}
    </Stack>
  );
}
