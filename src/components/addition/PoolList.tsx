import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PieceEntryForm } from '@/components/pieces/PieceEntryForm';
import { StalePlanNotice } from '@/components/results/StalePlanNotice';
import { Button } from '@/components/ui/Button';
import { CardSegment, RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useAdditionDraft } from '@/hooks/results/useAdditionDraft';
import type { AdditionPool } from '@/hooks/results/useAdditionPool';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { getMaterialKey, isSameMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import { getRemainingRowCount } from '@/services/planning/project/pieceEdits';

import { PoolRow } from './PoolRow';

function PoolHeader({ pool }: { pool: AdditionPool }): ReactElement {
  const { entries, selectedEntries, setSelected } = pool;
  const { t } = useLocalizer();
  if (entries.length === 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.emptyPool}>
        {t('results.addition.emptyPool')}
      </Text>
    );
  }
  const addableEntries = entries.filter(({ isAddable }) => isAddable);
  const areAllSelected = selectedEntries.length === addableEntries.length;
  return (
    <Row wrap justify="space-between">
      <Text role="heading" variant="label" color="textSecondary" style={styles.poolTitle}>
        {t('results.addition.pool')}
      </Text>
      {addableEntries.length > 1 && (
        <Button
          label={t(`results.addition.${areAllSelected ? 'selectNone' : 'selectAll'}`)}
          variant="link"
          size="small"
          onPress={() => setSelected(addableEntries, !areAllSelected)}
        />
      )}
    </Row>
  );
}

interface PoolListProps {
  material: Material;
  pool: AdditionPool;
  stalePlans: Plan[];
}

/** The entry form, at the top so that it is clear of the keyboard, and the pieces to choose from. */
export function PoolList({ material, pool, stalePlans }: PoolListProps): ReactElement {
  const project = useProject();
  const draftProps = useAdditionDraft(material);

  const header = (
    <>
      <Column gap="md">
        {getRemainingRowCount(project) > 0 && (
          <RowCard>
            <Column style={styles.form}>
              <PieceEntryForm {...draftProps} addButtonVariant="tonal" onAdd={pool.addTypedPiece} />
            </Column>
          </RowCard>
        )}
        {stalePlans.map((plan) => (
          <StalePlanNotice key={getMaterialKey(plan)} plan={plan} showsMaterial />
        ))}
      </Column>
      <PoolHeader pool={pool} />
    </>
  );
  return (
    <List
      data={pool.entries}
      keyExtractor={({ piece }) => piece.id}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === pool.entries.length - 1}>
          <PoolRow
            entry={item}
            showsMaterial={!isSameMaterial(item.piece, material)}
            isSelected={pool.isSelected(item)}
            onChange={(isSelected) => pool.setSelected([item], isSelected)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACING.md, paddingBottom: SPACING.xs },
  poolTitle: { paddingVertical: 14, paddingLeft: SPACING.xs },
  emptyPool: { padding: SPACING.xl },
});
