import type { Project } from '@/services/model/project';
import type { ProjectInventory } from '@/services/planning/inventory';
import {
  buildPurchaseList,
  type PurchaseList,
  removePrices,
} from '@/services/planning/totals/purchaseList';

import { CSV_MIME_TYPE } from '../csv';
import type { ExportContext, ShareableDocument } from '../document';
import { buildFileName } from '../fileName';

import { buildPurchaseCsv } from './buildPurchaseCsv';
import { buildPurchaseHtml } from './buildPurchaseHtml';
import { buildPurchaseText } from './buildPurchaseText';

export interface PurchaseOptions {
  format: 'pdf' | 'csv' | 'text';
  includesPrices: boolean;
}

export function createPurchaseDocument(
  project: Project,
  inventory: ProjectInventory,
  { format, includesPrices }: PurchaseOptions,
  context: ExportContext,
): ShareableDocument {
  const { localizer } = context;
  const nameParts = [localizer.formatProjectName(project.name), localizer.t('purchaseList.title')];
  const buildList = (): PurchaseList =>
    buildPurchaseList(includesPrices ? project : removePrices(project), inventory);

  switch (format) {
    case 'pdf':
      return {
        type: 'pdf',
        fileName: buildFileName(nameParts, 'pdf'),
        orientation: 'portrait',
        buildHtml: (fonts) => buildPurchaseHtml(project, buildList(), context, fonts),
      };
    case 'csv':
      return {
        type: 'file',
        fileName: buildFileName(nameParts, 'csv'),
        mimeType: CSV_MIME_TYPE,
        buildContent: () => buildPurchaseCsv(project, buildList(), localizer),
      };
    case 'text':
      return { type: 'message', buildText: () => buildPurchaseText(project, buildList(), context) };
  }
}
