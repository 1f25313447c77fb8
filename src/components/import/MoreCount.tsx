import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';

/** Says how many items a shortened list does not show, if any. */
export function MoreCount({ count }: { count: number }): ReactElement | null {
  const { t } = useLocalizer();
  if (count <= 0) return null;
  return (
    <Text variant="caption" weight="medium" color="textSecondary">
      {t('importing.more', { hiddenCount: count })}
    </Text>
  );
}
