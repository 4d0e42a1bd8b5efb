import { Linking, Share } from 'react-native';

export interface Sharing {
  openShareSheet(text: string): Promise<void>;
  /** Opens the system share sheet instead if WhatsApp is not installed. */
  shareToWhatsApp(text: string): Promise<void>;
}

/** Reports whether an app opened `url`. Both Linking calls can reject for a missing app. */
async function tryOpenUrl(url: string): Promise<boolean> {
  try {
    if (!(await Linking.canOpenURL(url))) return false;
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const deviceSharing: Sharing = {
  async openShareSheet(text) {
    await Share.share({ message: text });
  },

  async shareToWhatsApp(text) {
    const isOpened = await tryOpenUrl(`whatsapp://send?text=${encodeURIComponent(text)}`);
    if (!isOpened) await deviceSharing.openShareSheet(text);
  },
};
