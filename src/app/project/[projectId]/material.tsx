import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaterialScreen } from '@/components/setup/MaterialScreen';

export default function MaterialRoute(): ReactElement {
  const { material } = useLocalSearchParams<{ material?: string }>();
  return <MaterialScreen materialKey={material} />;
}
