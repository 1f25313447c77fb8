import { type ReactElement, type Ref, useRef, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field, type FieldHandle } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { MAX_TEXT_LENGTH } from '@/components/ui/TextField';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useNextKey } from '@/hooks/setup/useNextKey';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/services/i18n/localizer';
import type { Material } from '@/services/model/material';
import type { Section } from '@/services/model/section';
import { normalizeMaterial } from '@/services/planning/project/materialEdits';
import { findSection } from '@/services/sections/findSection';
import { suggestProfiles } from '@/services/sections/suggestProfiles';

import { SectionIcon } from './SectionIcon';

const MAX_SUGGESTION_COUNT = 24;
const METRIC_EXAMPLES = { profiles: 'IPE200, SHS80x4', grades: ['S275', 'S355'] };
const IMPERIAL_EXAMPLES = { profiles: 'W12x26, C8x11.5', grades: ['A36', 'A992'] };
const DESIGNATION_PROPS = { autoCapitalize: 'characters', maxLength: MAX_TEXT_LENGTH } as const;

interface MaterialFieldsProps {
  /** As typed, not normalised. */
  value: Material;
  onChange: (value: Material) => void;
  placeholders?: Partial<Material>;
  profileRef?: Ref<FieldHandle>;
}

function formatSectionSize({ type, heightMm, widthMm }: Section, localizer: Localizer): string {
  const { formatLength, formatLengthWithUnit } = localizer;
  if (heightMm === null || widthMm === null) return '';
  if (type === 'ROUND' || type === 'TUBE_ROUND') return `Ø ${formatLengthWithUnit(heightMm)}`;
  return `${formatLength(heightMm)} × ${formatLengthWithUnit(widthMm)}`;
}

/** The profile, with its section and suggestions, and the grade. */
export function MaterialFields(props: MaterialFieldsProps): ReactElement {
  const { value, onChange, placeholders, profileRef } = props;
  const localizer = useLocalizer();
  const { t, unitSystem } = localizer;
  const nextKey = useNextKey();
  const isNarrow = useIsNarrow();
  const gradeRef = useRef<FieldHandle>(null);
  const examples = unitSystem === 'MILLIMETRES' ? METRIC_EXAMPLES : IMPERIAL_EXAMPLES;
  const material = normalizeMaterial(value);
  const section = findSection(material.profile)?.section;
  const size = section && formatSectionSize(section, localizer);
  const suggestions = section ? [] : suggestProfiles(value.profile).slice(0, MAX_SUGGESTION_COUNT);
  const setProfile = (profile: string): void => onChange({ ...value, profile });
  const setGrade = (grade: string): void => onChange({ ...value, grade });

  return (
    <>
      <Column gap="xs">
        <Field
          {...DESIGNATION_PROPS}
          {...nextKey}
          {...(isNarrow ? { hint: size } : { suffix: size })}
          ref={profileRef}
          label={t('common.profile')}
          value={value.profile}
          placeholder={placeholders?.profile ?? t('setup.example', { example: examples.profiles })}
          leading={<SectionIcon type={section?.type} color={section ? 'text' : 'textSecondary'} />}
          onChangeText={setProfile}
          onSubmitEditing={() => gradeRef.current?.focus()}
        />
        {suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map((profile) => (
              <Chip key={profile} label={profile} onPress={() => setProfile(profile)} />
            ))}
          </ChipRow>
        )}
      </Column>
      <Row gap="sm" align="flex-end">
        <Column flex={1}>
          <Field
            {...DESIGNATION_PROPS}
            ref={gradeRef}
            label={t('common.grade')}
            value={value.grade}
            placeholder={placeholders?.grade}
            onChangeText={setGrade}
          />
        </Column>
        {examples.grades.map((grade) => (
          <Chip
            key={grade}
            label={grade}
            isSelected={grade === material.grade}
            onPress={() => setGrade(grade)}
          />
        ))}
      </Row>
    </>
  );
}

/** For a `Sheet`, whose fields must keep their own text. */
export function UncontrolledMaterialFields({
  initialValue,
  onChange,
  ...fieldsProps
}: Omit<MaterialFieldsProps, 'value'> & { initialValue: Material }): ReactElement {
  const [value, setValue] = useState(initialValue);

  function changeValue(material: Material): void {
    setValue(material);
    onChange(material);
  }

  return <MaterialFields {...fieldsProps} value={value} onChange={changeValue} />;
}
