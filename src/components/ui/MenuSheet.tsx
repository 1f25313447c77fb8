import type { ReactElement } from 'react';

import { RowCard } from './Card';
import { type Glyph, Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  icon: Glyph;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
}

/** A list of actions. Choosing one calls `onClose` and then the action. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowCard>
        {items
          .filter((item) => item !== false)
          .map(({ icon, label, description, isDestructive, isDisabled, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              titleColor={isDestructive ? 'error' : 'text'}
              subtitle={description}
              leading={<Icon glyph={icon} color={isDestructive ? 'error' : 'text'} />}
              disabled={isDisabled}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </RowCard>
    </Sheet>
  );
}
