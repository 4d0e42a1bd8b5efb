import * as Clipboard from 'expo-clipboard';

import { STRINGS } from '@/constants/strings';

import { showNotice } from './notices';

/** Copies `text` and reports the outcome in a notice. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  showNotice(isCopied ? STRINGS.notices.copied : STRINGS.notices.copyFailed);
}

/** Returns an empty string if the clipboard has no text or the user denies access. */
export function readClipboardText(): Promise<string> {
  return Clipboard.getStringAsync().catch(() => '');
}
