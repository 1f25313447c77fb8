import { useRef, useState } from 'react';

import { formatNumberInput, type NumberKind, parseNumberInput } from '@/services/i18n/numberInput';

import { useLocalizer } from './useLocalizer';

interface NumberText {
  /** Returns the typed text while it still stands for `value`, and otherwise formats `value`. */
  getText: (value: number | null) => string;
  /** Remembers `text`, and returns its value: `null` when empty, `NaN` when invalid. */
  parseText: (text: string) => number | null;
  /** Says what is wrong with the last invalid text. */
  getErrorMessage: () => string;
}

/**
 * Keeps a field's text beside its number. Only typing changes the number, so a length that is
 * displayed rounded keeps its stored value.
 */
export function useNumberText(kind: NumberKind): NumberText {
  const localizer = useLocalizer();
  const [typed, setTyped] = useState({ text: '', value: null as number | null, localizer });
  // The form validates within the change event, before the state above is updated.
  const errorMessageRef = useRef('');

  function getText(value: number | null): string {
    const isTyped = value === typed.value && localizer === typed.localizer;
    if (isTyped || Number.isNaN(value)) return typed.text;
    return value === null ? '' : formatNumberInput(value, kind, localizer);
  }

  function parseText(text: string): number | null {
    const result = parseNumberInput(text, kind, localizer);
    const value = text.trim() === '' ? null : (result.value ?? NaN);
    errorMessageRef.current = result.errorMessage ?? '';
    setTyped({ text, value, localizer });
    return value;
  }

  return { getText, parseText, getErrorMessage: () => errorMessageRef.current };
}
