import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';

interface NoMatchStateProps {
  programCount: number;
  onShowAll: () => void;
}

/** Has no icon, so that its text fits above the keyboard. */
export function NoMatchState({ programCount, onShowAll }: NoMatchStateProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      title={t('results.search.noMatch')}
      message={t('results.search.noMatchAdvice', { count: programCount })}
    >
      <Button label={t('results.search.showAll')} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
