import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useProjectActions } from '@/hooks/home/useProjectActions';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStores } from '@/hooks/useStores';

export function UnreadableProjectRow({ projectId }: { projectId: string }): ReactElement {
  const { t } = useLocalizer();
  const { deleteProject } = useProjectActions();
  const title = t('home.unreadable.project');
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          title={title}
          subtitle={t('home.unreadable.projectHint')}
          leading={<Icon glyph={TriangleAlert} size={24} color="warning" />}
          onPress={() => router.navigate(getProjectHref(projectId, 'pieces'))}
        />
      </Column>
      <IconButton
        icon={Trash}
        label={t('home.deleteProject')}
        color="textSecondary"
        onPress={() => deleteProject(projectId, title)}
      />
    </Row>
  );
}

/** Renders nothing while the record is readable. */
export function UnreadableRecordNotice(props: {
  subject: 'settings' | 'inventory';
}): ReactElement | null {
  const { t } = useLocalizer();
  const { isUnreadable, replaceUnreadableRecord } = useStore(useStores()[`${props.subject}Store`]);
  if (!isUnreadable) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t(`home.unreadable.${props.subject}`)}
      message={t('home.unreadable.message')}
      action={{ label: t('home.unreadable.startAfresh'), onPress: replaceUnreadableRecord }}
    />
  );
}
