import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

export function showSuccessToast(message: string, description?: string): void {
  showToast('success', message, description);
}

export function showInfoToast(message: string, description?: string): void {
  showToast('info', message, description);
}

export function showErrorToast(message: string, description?: string): void {
  showToast('error', message, description);
}

function showToast(
  type: 'success' | 'info' | 'error',
  message: string,
  description?: string,
): void {
  // With the message as its id, a repeated toast replaces the previous one.
  toast[type](message, { id: message, description });
  AccessibilityInfo.announceForAccessibility([message, description].join(' ').trim());
}
