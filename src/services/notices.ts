import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

const BASE_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 6000;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface Notice extends MessageOptions {
  action?: NoticeAction;
}

/** Shows `message` briefly. With an `action` it stays longer, at the bottom of the screen. */
export function showNotice(message: string, action?: NoticeAction): void {
  const notice: Notice = action
    ? { message, action, position: 'bottom', duration: ACTION_DURATION_MS }
    : { message, duration: BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS };
  showMessage(notice);
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyOnFailure(operation: Promise<void>, message: string): void {
  operation.catch(() => showNotice(message));
}
