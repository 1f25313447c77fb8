import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ImportIllustration } from './ImportIllustration';

interface ImportStartProps {
  header: ReactNode;
  sourceItems: MenuItem[];
}

/** The screen before any file is read. */
export function ImportStart({ header, sourceItems }: ImportStartProps): ReactElement {
  const { t } = useLocalizer();
  const [mainItem, ...otherItems] = sourceItems;
  return (
    <Screen
      header={header}
      footer={<Button icon={mainItem.icon} label={mainItem.label} onPress={mainItem.onPress} />}
    >
      <ScrollContent>
        <EmptyState
          illustration={<ImportIllustration />}
          title={t('importing.start.title')}
          message={t('importing.start.message')}
        />
        <RowCard>
          {otherItems.map(({ icon, label, description, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              leading={<Icon glyph={icon} size={22} />}
              hasChevron
              onPress={onPress}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
