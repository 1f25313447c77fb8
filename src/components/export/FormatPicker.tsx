import CodeXml from 'lucide-react-native/icons/code-xml';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII, SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { LABELS_PER_SHEET } from '@/services/export/buildLabelsHtml';
import type { PlanFormat } from '@/services/export/planDocuments';

import { FormatRow } from './FormatRow';
import { PageThumbnail } from './PageThumbnail';

const TILE_FORMATS = ['report', 'compact'] as const;
const ROW_FORMATS = [
  { format: 'csv', icon: Table },
  { format: 'xml', icon: CodeXml },
  { format: 'kiss', icon: FileText },
  { format: 'labels', icon: Tags },
  { format: 'project', icon: Smartphone },
] as const;

interface FormatPickerProps {
  value: PlanFormat;
  onChange: (format: PlanFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <Column role="radiogroup" aria-label={t('exporting.format')} gap="md">
      <Row gap="sm" align="stretch">
        {TILE_FORMATS.map((format) => (
          <Pressable
            key={format}
            role="radio"
            aria-checked={format === value}
            onPress={() => onChange(format)}
            style={[styles.tile, format === value && styles.selectedTile]}
          >
            <View aria-hidden style={styles.thumbnail}>
              <PageThumbnail hasDrawings={format === 'report'} />
            </View>
            <Text variant="label">{t(`exporting.formats.${format}`)}</Text>
          </Pressable>
        ))}
      </Row>
      <RowCard>
        {ROW_FORMATS.map(({ format, icon }) => (
          <FormatRow
            key={format}
            icon={icon}
            name={t(`exporting.formats.${format}`)}
            description={t(`exporting.descriptions.${format}`, { count: LABELS_PER_SHEET })}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </RowCard>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.sm + 1,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { padding: SPACING.sm, borderWidth: 2, borderColor: colors.accent },
  thumbnail: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));
