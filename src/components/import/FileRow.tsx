import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/components/ui/theme';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { describeIssue } from '@/services/import/describeIssue';
import { describeFilePieces } from '@/services/import/review/describePieces';
import type { FileStatus, ReviewedFile } from '@/services/import/review/reviewFiles';

import { WarningList } from './WarningList';

const ICON_SIZE = 22;
const MAX_WARNING_COUNT = 2;

const STATUS_ICONS: Record<FileStatus, { glyph: Glyph; color: ColorName }> = {
  FAILED: { glyph: CircleX, color: 'error' },
  NEEDS_LAYOUT: { glyph: CircleQuestionMark, color: 'warning' },
  NEEDS_CONFIRMATION: { glyph: CircleQuestionMark, color: 'warning' },
  WARNING: { glyph: TriangleAlert, color: 'warning' },
  SHAPED_PLATE: { glyph: Lock, color: 'textSecondary' },
  READY: { glyph: CircleCheck, color: 'success' },
  IGNORED: { glyph: CircleMinus, color: 'textSecondary' },
};

interface FileRowProps {
  file: ReviewedFile;
  onOpen: () => void;
  onCheckColumns: () => void;
  onInclude: ImportReview['setFilesIncluded'];
}

function isLeftOut({ error, isIncluded, isUndecided }: ReviewedFile): boolean {
  return !error && !isIncluded && !isUndecided;
}

/** A row stays in its section when the user answers, and only its icon changes. */
function getDisplayedStatus(file: ReviewedFile): FileStatus {
  if (isLeftOut(file)) return 'IGNORED';
  return file.status === 'NEEDS_CONFIRMATION' && file.isIncluded ? 'WARNING' : file.status;
}

function FileActions({ file, onCheckColumns, onInclude }: FileRowProps): ReactElement | null {
  const { t } = useLocalizer();
  const isDoubtful = file.status === 'NEEDS_CONFIRMATION';
  const actions = [
    !file.error &&
      !file.isIncluded && { label: t('importing.include'), onPress: () => onInclude([file], true) },
    isDoubtful &&
      !isLeftOut(file) && {
        label: t('importing.leaveOut'),
        onPress: () => onInclude([file], false),
      },
    file.tableSource !== null &&
      file.status !== 'READY' && { label: t('importing.checkColumns'), onPress: onCheckColumns },
  ].filter((action) => action !== false);

  if (actions.length === 0) return null;
  return (
    <Row wrap style={styles.actions}>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="link"
          size="small"
          label={label}
          aria-label={`${label}, ${file.name}`}
          onPress={onPress}
        />
      ))}
    </Row>
  );
}

export function FileRow(props: FileRowProps): ReactElement {
  const { file, onOpen } = props;
  const localizer = useLocalizer();
  const status = getDisplayedStatus(file);
  const { glyph, color } = STATUS_ICONS[status];
  const detail = file.error
    ? describeIssue(file.error, 'error', localizer)
    : joinDetails(
        isLeftOut(file) && localizer.t('importing.leftOut'),
        describeFilePieces(file.pieces, localizer),
      );
  // The section's own heading says that a plate is shaped.
  const warnings = file.error ? [] : file.warnings.filter(({ code }) => code !== 'SHAPED_PLATE');

  const content = (
    <Row gap="md" align="flex-start" style={styles.content}>
      <Icon glyph={glyph} color={color} size={ICON_SIZE} />
      <Column flex={1} gap="sm">
        <Column>
          <Text variant="strong" color={status === 'IGNORED' ? color : 'text'} numberOfLines={4}>
            {file.name}
          </Text>
          <Text variant="detail" color={file.error ? color : 'textSecondary'}>
            {detail}
          </Text>
        </Column>
        <WarningList warnings={warnings} maxCount={MAX_WARNING_COUNT} />
      </Column>
    </Row>
  );
  return (
    <>
      {file.error ? content : <Pressable onPress={onOpen}>{content}</Pressable>}
      <FileActions {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // Lines the first label up with the text above it.
  actions: { marginTop: -SPACING.md, paddingLeft: SPACING.lg + ICON_SIZE },
});
