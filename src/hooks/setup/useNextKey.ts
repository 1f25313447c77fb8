import type { TextInputProps } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

/** Returns the props of a field whose return key reads Next and leaves the keyboard open. */
export function useNextKey(): Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'inputAccessoryViewButtonLabel'
> {
  const { t } = useLocalizer();
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    // The iOS number pads have no return key. React Native puts this button above them.
    inputAccessoryViewButtonLabel: t('setup.next'),
  };
}
