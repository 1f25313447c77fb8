import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from './Button';
import { Row } from './Flex';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface FormSheetProps extends SheetProps {
  hasChanges: boolean;
  /** Saves and closes the sheet. Called only when `hasChanges`. */
  onSave: () => void;
}

/** A sheet with Save and Cancel. No stray tap or drag discards its changes, and Back asks first. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { hasChanges, onSave, onClose, children, ...sheetProps } = props;
  const { t } = useLocalizer();
  const [isAsking, setIsAsking] = useState(false);

  function askToSave(): void {
    Keyboard.dismiss();
    setIsAsking(true);
  }

  // The iOS back swipe reaches the screen under the sheet.
  usePreventRemove(hasChanges, askToSave);

  useAnnouncement(isAsking ? t('pieces.edit.unsaved') : undefined);

  const requestClose = hasChanges ? askToSave : onClose;
  const footer = (
    <>
      {isAsking && (
        <Text role="alert" variant="strong" align="center">
          {t('pieces.edit.unsaved')}
        </Text>
      )}
      <Row gap="sm">
        {isAsking ? (
          <Button label={t('pieces.edit.discard')} variant="danger" fillsRow onPress={onClose} />
        ) : (
          <Button label={t('common.cancel')} variant="secondary" fillsRow onPress={requestClose} />
        )}
        <Button label={t('common.save')} fillsRow onPress={hasChanges ? onSave : onClose} />
      </Row>
    </>
  );
  return (
    <Sheet {...sheetProps} isPersistent={hasChanges} footer={footer} onClose={requestClose}>
      {children}
    </Sheet>
  );
}
