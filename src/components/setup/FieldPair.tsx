import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { useIsNarrow } from '@/components/ui/useIsNarrow';

/** Two fields side by side, or one above the other where their labels would wrap. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const [first, second] = children;
  if (useIsNarrow()) return <Column gap="md">{children}</Column>;
  return (
    <Row gap="md" align="flex-start">
      <Column flex={1}>{first}</Column>
      <Column flex={1}>{second}</Column>
    </Row>
  );
}
