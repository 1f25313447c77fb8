import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

interface SearchFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useLocalizer();
  const clearButton = (
    <IconButton
      icon={X}
      label={t('common.clear')}
      color="textSecondary"
      onPress={() => props.onChangeText('')}
      // Overlaps the border, so that the field keeps its height.
      style={{ marginVertical: -2 }}
    />
  );
  return (
    <Field
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon glyph={Search} color="textSecondary" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
