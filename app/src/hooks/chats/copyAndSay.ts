import { i18n } from '../../i18n';
import { writeClipboard } from '../../services/device/clipboard';
import { toast, toastError } from '../prompts';

export const copyAndSay = (text: string): Promise<void> =>
  writeClipboard(text).then(() => toast(i18n.t('common.copied')), toastError);
