import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A passing word. What the user must act on belongs on the page instead. */
export function toast(text: string, type: 'success' | 'error' = 'success') {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type, text1: text });
}
