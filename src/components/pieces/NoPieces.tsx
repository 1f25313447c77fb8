import ListPlus from 'lucide-react-native/icons/list-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { useLocalizer } from '@/hooks/useLocalizer';

import { useImportButtons } from './useImportButtons';

export function NoPieces(): ReactElement {
  const { t } = useLocalizer();
  const importButtons = useImportButtons();
  return (
    <EmptyState icon={ListPlus} title={t('pieces.empty.title')} message={t('pieces.empty.message')}>
      <Row wrap gap="sm" justify="center">
        {importButtons.map((button) => (
          <Button key={button.label} variant="secondary" size="small" {...button} />
        ))}
      </Row>
    </EmptyState>
  );
}

export function NoMatchingPieces(): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon={SearchX}
      title={t('pieces.search.emptyTitle')}
      message={t('pieces.search.emptyMessage')}
    />
  );
}
