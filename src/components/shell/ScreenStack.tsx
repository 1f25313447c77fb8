import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { useColors } from '@/components/ui/theme';

/** A native stack whose screens draw their own header and can open sheets. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack
      screenOptions={{ headerShown: false, freezeOnBlur: true, contentStyle }}
      screenLayout={(screen) => <SheetHost>{screen.children}</SheetHost>}
    >
      {children}
    </Stack>
  );
}
