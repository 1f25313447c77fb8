import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useEffect, useReducer } from 'react';
import { Keyboard } from 'react-native';

import { hideToast } from '@/hooks/toast';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { Column } from './Flex';

const SheetCountContext = createContext<((change: number) => void) | null>(null);

/** Wraps one screen, shows its sheets over it, and hides it from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <PortalProvider>
        <Column flex={1} collapsable={false} aria-hidden={sheetCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Counts a sheet as open while it is mounted, and clears the keyboard and toast from over it. */
export function useSheetRegistration(): void {
  const changeSheetCount = useRequiredContext(SheetCountContext, 'SheetHost');
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}
