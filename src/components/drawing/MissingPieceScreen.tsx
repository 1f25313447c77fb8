import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/hooks/useLocalizer';

export function MissingPieceScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<Header title={t('drawing.title')} />}>
      <EmptyState
        icon={DraftingCompass}
        title={t('drawing.missing.title')}
        message={t('drawing.missing.message')}
      />
    </Screen>
  );
}
