import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileInput from 'lucide-react-native/icons/file-input';

import type { Glyph } from '@/components/ui/Icon';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';

/** Returns the props of the buttons that paste a list and import files. */
export function useImportButtons(): { icon: Glyph; label: string; onPress: () => void }[] {
  const { t } = useLocalizer();
  const { id } = useProject();
  return [
    {
      icon: ClipboardPaste,
      label: t('pieces.paste'),
      onPress: () => router.navigate(getProjectHref(id, 'import', { source: 'clipboard' })),
    },
    {
      icon: FileInput,
      label: t('pieces.import'),
      onPress: () => router.navigate(getProjectHref(id, 'import')),
    },
  ];
}
