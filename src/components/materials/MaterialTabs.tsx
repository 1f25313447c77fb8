import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMaterialKey, type Material } from '@/services/model/material';
import type { ResolvedMaterial } from '@/services/planning/project/materials';

import { SectionIcon } from './SectionIcon';

/** Leaves the end of the previous tab in view, left of the selected one. */
const SELECTED_TAB_INSET = 128;

interface MaterialTabsProps {
  materials: ResolvedMaterial[];
  selectedMaterial: Material;
  /** Returns what a tab should warn of, if anything. */
  getWarning?: (material: Material) => string | null;
}

/** Sets the route's `material` parameter, and keeps the selected tab in view. */
export function MaterialTabs(props: MaterialTabsProps): ReactElement {
  const { materials, selectedMaterial, getWarning } = props;
  const { t, formatMaterial } = useLocalizer();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
  const selectedKey = getMaterialKey(selectedMaterial);
  const scrollOffset = Math.max(0, (offsetsByKey[selectedKey] ?? 0) - SELECTED_TAB_INSET);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  /** Among several tabs, the grade shows only where the profile does not tell them apart. */
  function getLabel(material: Material): string {
    const sameProfileCount = materials.filter(({ profile }) => profile === material.profile).length;
    const hasGrade = materials.length === 1 || sameProfileCount > 1;
    return formatMaterial(hasGrade ? material : { ...material, grade: '' });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('results.profiles')}
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {materials.map((material) => {
        const key = getMaterialKey(material);
        return (
          <View
            key={key}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByKey((offsets) => ({ ...offsets, [key]: layout.x }))
            }
          >
            <Chip
              role="tab"
              label={getLabel(material)}
              warning={getWarning?.(material)}
              isSelected={key === selectedKey}
              renderIcon={(color) => <SectionIcon type={material.section?.type} color={color} />}
              onPress={() => router.setParams({ material: key })}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
