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

/** Shows `message` for long enough to read it, and longer if it has an `action`. */
export function showNotice(message: string, action?: NoticeAction): void {
  const readingTimeMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  const notice: Notice = { message, action, duration: action ? ACTION_DURATION_MS : readingTimeMs };
  showMessage(notice);
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyOnFailure(operation: Promise<void>, message: string): void {
  operation.catch(() => showNotice(message));
}
