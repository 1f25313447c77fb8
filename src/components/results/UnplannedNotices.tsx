import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import type { Localizer } from '@/services/i18n/localizer';
import type { UnplannedPiece } from '@/services/planning/totals/quantities';
import { groupBy, sumBy } from '@/utils/collections';

const MAX_NAME_COUNT = 3;

/** How each reason looks, and the screen that resolves it. */
export const UNPLANNED_REASONS = {
  AVAILABLE: { tone: 'warning', icon: Inbox, screen: 'add-pieces', action: 'unplanned.addToPlan' },
  LOCKED: { tone: 'neutral', icon: Lock, screen: 'pieces', action: 'menu.pieces' },
  TOO_LONG: { tone: 'error', icon: Ruler, screen: 'pieces', action: 'menu.pieces' },
  STOCK_EXHAUSTED: {
    tone: 'error',
    icon: Package,
    screen: 'material',
    action: 'unplanned.addStock',
  },
} as const;

function formatNames(pieces: UnplannedPiece[], { formatLength }: Localizer): string {
  const names = pieces
    .slice(0, MAX_NAME_COUNT)
    .map(({ piece }) => piece.mark || formatLength(piece.lengthMm))
    .join(', ');
  return pieces.length > MAX_NAME_COUNT ? `${names}…` : names;
}

/** One notice for each reason that keeps `pieces` out of the plan. */
export function UnplannedNotices({ pieces }: { pieces: UnplannedPiece[] }): ReactElement[] {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { pushScreen } = useProjectNavigation();
  return [...groupBy(pieces, ({ reason }) => reason)].map(([reason, group]) => {
    const { tone, icon, screen, action } = UNPLANNED_REASONS[reason];
    const count = sumBy(group, ({ quantity }) => quantity);
    return (
      <Notice
        key={reason}
        tone={tone}
        icon={icon}
        title={t(`results.unplanned.${reason}`, { count })}
        message={formatNames(group, localizer)}
        action={{
          label: t(`results.${action}`),
          onPress: () => pushScreen(screen, group[0].piece),
        }}
      />
    );
  });
}
