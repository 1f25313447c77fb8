import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export interface ToastContent {
  message: string;
  tone?: 'info' | 'error';
  /** Shows an Undo button. */
  onUndo?: () => void;
}

export function showToast(content: ToastContent): void {
  const visibilityTime = content.onUndo ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  Toast.show({ props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
