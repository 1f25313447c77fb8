import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <Row style={styles.header}>
      <Image aria-hidden source={require('../../../assets/icons/icon.png')} style={styles.logo} />
      <Text role="heading" variant="headline" style={styles.name}>
        Kerfbar
      </Text>
      <IconButton
        icon={Layers}
        label={t('inventory.title')}
        onPress={() => router.navigate('/rack')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: { minHeight: 64, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  logo: {
    width: 38,
    height: 38,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
  },
  name: { flex: 1, paddingLeft: SPACING.md },
}));
