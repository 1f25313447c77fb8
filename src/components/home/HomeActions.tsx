import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useProjectCreation } from '@/hooks/home/useProjectCreation';
import { useLocalizer } from '@/hooks/useLocalizer';

export function HomeActions(): ReactElement {
  const { t } = useLocalizer();
  const { startCalculation, openExample, isCalculatingExample } = useProjectCreation();
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          fillsRow
          variant="secondary"
          icon={FileInput}
          label={t('home.importFiles')}
          onPress={() => router.navigate('/import')}
        />
        <Button
          fillsRow
          variant="secondary"
          icon={BookOpen}
          label={t('home.openExample')}
          isBusy={isCalculatingExample}
          onPress={openExample}
        />
      </Row>
      <Button icon={Plus} label={t('home.newCalculation')} onPress={startCalculation} />
    </>
  );
}
