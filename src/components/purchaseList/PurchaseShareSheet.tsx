import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';

import { DocumentButtons } from '@/components/export/DocumentButtons';
import { FormatRow } from '@/components/export/FormatRow';
import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { createExportContext } from '@/services/export/document';
import {
  createPurchaseDocument,
  type PurchaseOptions,
} from '@/services/export/purchaseList/purchaseDocuments';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: Table },
  { format: 'text', icon: MessageSquareText },
] as const;

/** The list usually goes to a supplier, who should not see the price that the shop expects. */
const DEFAULT_OPTIONS: PurchaseOptions = { format: 'pdf', includesPrices: false };

interface PurchaseShareSheetProps {
  hasPrices: boolean;
  onClose: () => void;
}

export function PurchaseShareSheet({ hasPrices, onClose }: PurchaseShareSheetProps): ReactElement {
  const project = useProject();
  const inventory = useProjectInventory();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const document = createPurchaseDocument(
    project,
    inventory,
    options,
    createExportContext(localizer),
  );
  return (
    <Sheet
      title={t('purchaseList.share')}
      footer={<DocumentButtons document={document} />}
      onClose={onClose}
    >
      <RowCard role="radiogroup" aria-label={t('exporting.format')}>
        {FORMATS.map(({ format, icon }) => (
          <FormatRow
            key={format}
            icon={icon}
            name={t(`purchaseList.formats.${format}`)}
            description={t(`purchaseList.descriptions.${format}`)}
            isSelected={format === options.format}
            onPress={() => setOptions({ ...options, format })}
          />
        ))}
      </RowCard>
      {hasPrices && (
        <RowCard>
          <CheckRow
            title={t('purchaseList.includePrices')}
            subtitle={t('purchaseList.pricesAdvice')}
            isSelected={options.includesPrices}
            onPress={() => setOptions({ ...options, includesPrices: !options.includesPrices })}
          />
        </RowCard>
      )}
    </Sheet>
  );
}
