import type { ReactElement } from 'react';

import { Text } from './Text';

/** The grey line under a title. Renders nothing without `text`. */
export function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="detail" color="textSecondary">
      {text}
    </Text>
  );
}
