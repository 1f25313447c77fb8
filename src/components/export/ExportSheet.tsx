import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanExport } from '@/hooks/export/usePlanExport';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeScope, type ExportScope } from '@/services/export/selection';
import { formatRange } from '@/services/export/wording';
import type { Plan } from '@/services/model/plan';
import type { ProgramRange } from '@/services/planning/programs/programSearch';

import { DocumentButtons } from './DocumentButtons';
import { CutLimitNotice, ExportNotices } from './ExportNotices';
import { FormatPicker } from './FormatPicker';

interface ExportSheetProps {
  plan: Plan;
  /** The searched programs. When they are only part of the plan, they are the first scope. */
  range: ProgramRange;
  onClose: () => void;
}

export function ExportSheet({ plan, range, onClose }: ExportSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { format, setFormat, scopes, setScopeType, selection, document } = usePlanExport(
    plan,
    range,
  );

  function getScopeLabel(type: ExportScope['type']): string {
    const scope = scopes.find((candidate) => candidate.type === type) ?? selection.scope;
    if (scope.type !== 'range') return t(`exporting.scopes.${scope.type}`);
    const { from, to } = scope.range;
    return t('exporting.scopes.range', { count: to - from + 1, range: formatRange(from, to) });
  }

  return (
    <Sheet
      title={t('exporting.title')}
      subtitle={describeScope(selection.scope, localizer)}
      footer={
        document ? (
          <DocumentButtons document={document} />
        ) : (
          <CutLimitNotice format={format} selection={selection} />
        )
      }
      onClose={onClose}
    >
      <ExportNotices format={format} selection={selection} />
      <SegmentedControl
        label={t('exporting.scope')}
        options={scopes.map(({ type }) => type)}
        getOptionLabel={getScopeLabel}
        value={selection.scope.type}
        onChange={setScopeType}
      />
      <FormatPicker value={format} onChange={setFormat} />
    </Sheet>
  );
}
