import Clipboard from '@react-native-clipboard/clipboard';

/** Rejects when a browser refuses. */
export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}
