import type { Attachment } from '@kith/protocol';
import { useWindowDimensions } from 'react-native';
import type { MediaFile } from '../../services/media/mediaFile';
import { originalOf, screenCopyOf } from '../../services/media/renditions';
import { useServerHasLevel } from '../useServerHasLevel';

/** No eye tells denser pixels apart. */
const MOST_DENSITY = 3;

/** The smallest copy of a photo that is sharp when it fills the window. */
export function useScreenCopy(
  item: Attachment | undefined,
  messageId: string,
): MediaFile | undefined {
  const window = useWindowDimensions();
  const serverScales = useServerHasLevel(2);
  if (item?.kind !== 'photo') return undefined;
  if (!serverScales) return originalOf(item, messageId);
  const { width = 1, height = 1 } = item;
  const fit = Math.min(window.width / width, window.height / height);
  const density = Math.min(window.scale, MOST_DENSITY);
  return screenCopyOf(item, messageId, Math.max(width, height) * fit * density);
}
