import type { TextInputProps } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

/** Returns the props of a field whose return key reads Next and leaves the keyboard open. */
export function useNextKey(): Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'blurOnSubmit' | 'inputAccessoryViewButtonLabel'
> {
  const { t } = useLocalizer();
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    // The earlier name of the same setting, and the only one that react-native-web reads.
    blurOnSubmit: false,
    // The iOS number pads have no return key. React Native puts this button above them.
    inputAccessoryViewButtonLabel: t('setup.next'),
  };
}
