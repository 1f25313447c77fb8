import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useSettings } from '@/hooks/useSettings';
import type { PdfDocument } from '@/services/export/document';
import { buildFileName } from '@/services/export/fileName';
import { buildSheetsHtml } from '@/services/export/sheets/buildSheetsHtml';
import type { Piece } from '@/services/model/piece';

/** Describes the PDF of the sheets of `pieces`. `subject` ends its file name. */
export function useSheetsDocument(pieces: Piece[], subject: string): PdfDocument {
  const project = useProject();
  const inventory = useProjectInventory();
  const localizer = useLocalizer();
  const { projection } = useSettings();
  const projectName = localizer.formatProjectName(project.name);
  return {
    type: 'pdf',
    fileName: buildFileName([projectName, localizer.t('drawing.sheet.title'), subject], 'pdf'),
    orientation: 'landscape',
    buildHtml: (fonts) =>
      buildSheetsHtml({ project, pieces, projection, localizer, fonts, inventory }),
  };
}
