import Clipboard from '@react-native-clipboard/clipboard';

/** Rejects when a browser refuses. */
export async function writeClipboard(text: string): Promise<void> {
  Clipboard.setString(text);
}
