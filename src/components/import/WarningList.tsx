import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeIssue } from '@/services/import/describeIssue';
import type { ImportIssue } from '@/services/import/issues';

import { MoreCount } from './MoreCount';

interface WarningListProps {
  warnings: readonly ImportIssue[];
  maxCount: number;
}

export function WarningList({ warnings, maxCount }: WarningListProps): ReactElement | null {
  const localizer = useLocalizer();
  if (warnings.length === 0) return null;
  return (
    <Column gap="xs">
      {warnings.slice(0, maxCount).map((warning, index) => (
        <Row key={index}>
          <Badge tone="warning" label={describeIssue(warning, 'warning', localizer)} />
        </Row>
      ))}
      <MoreCount count={warnings.length - maxCount} />
    </Column>
  );
}
