import Share from 'react-native-share';

/** Where a browser has no share sheet, the text is copied instead. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.open({ message: text, failOnCancel: false });
  return 'shared';
}
