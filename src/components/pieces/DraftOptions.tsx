import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { UncontrolledMaterialFields } from '@/components/materials/MaterialFields';
import { SectionIcon } from '@/components/materials/SectionIcon';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { hasAngledEnd } from '@/services/model/angles';
import { getMaterial, type Material } from '@/services/model/material';
import type { PieceDraft } from '@/services/model/project';
import { normalizeMaterial } from '@/services/planning/project/materialEdits';
import { findSection } from '@/services/sections/findSection';

import { AngleFields, readAngles } from './AngleFields';
import { formatEndAngles } from './formatEndAngles';

interface DraftOptionsProps {
  draft: PieceDraft;
  onChange: (changes: Partial<PieceDraft>) => void;
}

type DraftSheetProps = DraftOptionsProps & { onClose: () => void };

function DraftMaterialSheet({ draft, onChange, onClose }: DraftSheetProps): ReactElement {
  const { t } = useLocalizer();
  const [typedMaterial, setTypedMaterial] = useState(getMaterial(draft));

  function changeMaterial(material: Material): void {
    setTypedMaterial(material);
    onChange(normalizeMaterial(material));
  }

  return (
    <Sheet
      title={t('pieces.entry.material')}
      subtitle={t('pieces.entry.carriesOver')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <UncontrolledMaterialFields initialValue={typedMaterial} onChange={changeMaterial} />
    </Sheet>
  );
}

function DraftAnglesSheet({ draft, onChange, onClose }: DraftSheetProps): ReactElement {
  const { t } = useLocalizer();
  const form = useForm({ defaultValues: { angles: draft.angles }, mode: 'onChange' });
  const saveAngles = form.handleSubmit(({ angles }) => {
    onChange({ angles: readAngles(angles) });
    onClose();
  });
  return (
    <Sheet
      title={t('pieces.angles.title')}
      subtitle={t('pieces.entry.carriesOver')}
      isPersistent={form.formState.errors.angles !== undefined}
      footer={<Button label={t('common.done')} onPress={saveAngles} />}
      onClose={saveAngles}
    >
      <FormProvider {...form}>
        <AngleFields />
      </FormProvider>
    </Sheet>
  );
}

/** Shows the material and the angles that carry over from row to row, and opens their sheets. */
export function DraftOptions(props: DraftOptionsProps): ReactElement {
  const { draft } = props;
  const localizer = useLocalizer();
  const [openSheet, setOpenSheet] = useState<'material' | 'angles' | null>(null);
  const sectionType = findSection(draft.profile)?.section.type;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ChipRow>
        <Chip
          label={localizer.formatMaterial(draft)}
          renderIcon={(color) => <SectionIcon type={sectionType} size={18} color={color} />}
          onPress={() => setOpenSheet('material')}
        />
        <Chip
          label={formatEndAngles(draft.angles, localizer)}
          isSelected={hasAngledEnd(draft.angles)}
          renderIcon={(color) => <Icon glyph={TriangleRight} size={16} color={color} />}
          onPress={() => setOpenSheet('angles')}
        />
      </ChipRow>
      {openSheet === 'material' && <DraftMaterialSheet {...props} onClose={closeSheet} />}
      {openSheet === 'angles' && <DraftAnglesSheet {...props} onClose={closeSheet} />}
    </>
  );
}
