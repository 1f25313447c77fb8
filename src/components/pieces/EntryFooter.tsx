import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useReturnCount } from '@/hooks/setup/useReturnCount';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { MAX_ROW_COUNT } from '@/services/model/limits';
import type { NewPiece } from '@/services/model/piece';
import { resumePieceDraft, setPieceDraft } from '@/services/planning/project/pieceDraft';
import { addPieces, getRemainingRowCount } from '@/services/planning/project/pieceEdits';
import type { PieceGroup } from '@/services/planning/project/pieceList';

import { PieceEntryForm } from './PieceEntryForm';
import { TotalsBar } from './TotalsBar';

/** With less height than this above the keyboard, the totals give their room to the new row. */
const MIN_HEIGHT_FOR_TOTALS = 360;

interface EntryFooterProps {
  groups: PieceGroup[];
  onPieceAdded: (pieceId: string) => void;
}

export function EntryFooter({ groups, onPieceAdded }: EntryFooterProps): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor();
  const returnCount = useReturnCount();
  const keyboardHeight = useKeyboardHeight();
  const freeHeight = useWindowDimensions().height - keyboardHeight;
  const hasRoomForTotals = keyboardHeight === 0 || freeHeight >= MIN_HEIGHT_FOR_TOTALS;

  function addPiece(piece: NewPiece): void {
    const extendedProject = addPieces(project, [piece]);
    editProject(() => extendedProject);
    onPieceAdded(extendedProject.pieces[project.pieces.length].id);
  }

  return (
    <>
      {hasRoomForTotals && <TotalsBar groups={groups} />}
      {getRemainingRowCount(project) > 0 ? (
        <PieceEntryForm
          // Another screen can change the stored draft, which the form then reads again.
          key={returnCount}
          storedDraft={resumePieceDraft(project, unitSystem)}
          onAdd={addPiece}
          onDraftChange={(draft) =>
            editProject((latest) => setPieceDraft(latest, draft, unitSystem))
          }
        />
      ) : (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('pieces.rowLimit.title')}
          message={t('pieces.rowLimit.message', { maximum: MAX_ROW_COUNT })}
        />
      )}
    </>
  );
}
