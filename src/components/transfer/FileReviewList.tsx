import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { List, ListGap } from '@/components/ui/List';
import type { FileReview } from '@/hooks/transfer/fileReview';
import { useLocalizer } from '@/hooks/useLocalizer';

import { IncomingProjectCard } from './IncomingProjectCard';

interface FileReviewListProps {
  review: FileReview;
  onChange: (review: FileReview) => void;
}

function BackupChoices({ review, onChange }: FileReviewListProps): ReactElement {
  const { t } = useLocalizer();
  const { newRemnantCount, includesInventory, includesSettings } = review;
  return (
    <>
      <RowCard>
        {newRemnantCount > 0 && (
          <CheckRow
            title={t('transfer.addRemnants', { count: newRemnantCount })}
            isSelected={includesInventory}
            onPress={() => onChange({ ...review, includesInventory: !includesInventory })}
          />
        )}
        <CheckRow
          title={t('transfer.replaceSettings')}
          subtitle={t('transfer.replaceSettingsHint')}
          isSelected={includesSettings}
          onPress={() => onChange({ ...review, includesSettings: !includesSettings })}
        />
      </RowCard>
      <ListGap />
    </>
  );
}

export function FileReviewList({ review, onChange }: FileReviewListProps): ReactElement {
  return (
    <List
      data={review.projects}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={review.settings && <BackupChoices review={review} onChange={onChange} />}
      renderItem={({ item }) => (
        <IncomingProjectCard
          incoming={item}
          onChange={(changed) => {
            const projects = review.projects.map((other) => (other === item ? changed : other));
            onChange({ ...review, projects });
          }}
        />
      )}
    />
  );
}
