import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PlanExport } from '@/hooks/export/usePlanExport';
import { useLocalizer } from '@/hooks/useLocalizer';
import { listKissWarnings } from '@/services/export/kiss/listKissWarnings';
import { countPhysicalCuts } from '@/services/export/physicalCuts';
import { MAX_CUT_COUNTS } from '@/services/export/planDocuments';
import { listSelectedPieces } from '@/services/export/selection';

type ExportNoticesProps = Pick<PlanExport, 'format' | 'selection'>;

export function CutLimitNotice({ format, selection }: ExportNoticesProps): ReactElement {
  const { t } = useLocalizer();
  const counts = { maximum: MAX_CUT_COUNTS[format], total: countPhysicalCuts(selection) };
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={t('exporting.tooManyCuts')}
      message={t('exporting.tooManyCutsAdvice', counts)}
    />
  );
}

/** What the user should know before the document leaves the app. */
export function ExportNotices({ format, selection }: ExportNoticesProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const kissWarnings = useMemo(
    () => (format === 'kiss' ? listKissWarnings(listSelectedPieces(selection), localizer) : []),
    [format, selection, localizer],
  );
  return (
    <>
      {selection.plans.some(({ isOutOfDate }) => isOutOfDate) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('exporting.outOfDate')}
          message={t('exporting.outOfDateAdvice')}
        />
      )}
      {kissWarnings.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('exporting.kiss.title')}
          message={kissWarnings.join(' ')}
        />
      )}
    </>
  );
}
