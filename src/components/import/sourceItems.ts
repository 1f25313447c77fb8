import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import type { MenuItem } from '@/components/ui/MenuSheet';
import type { ImportSource } from '@/hooks/import/useImportedFiles';
import type { Translate } from '@/services/i18n/translation';

const SOURCES = [
  { source: 'files', icon: Files },
  { source: 'directory', icon: FolderOpen },
  { source: 'clipboard', icon: ClipboardPaste },
] as const;

/** The ways to bring pieces in, with files first. */
export function listSourceItems(
  t: Translate,
  addSource: (source: ImportSource) => void,
): MenuItem[] {
  return SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`importing.sources.${source}.label`),
    description: t(`importing.sources.${source}.description`),
    onPress: () => addSource(source),
  }));
}
