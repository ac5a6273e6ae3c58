import { i18n } from '../../i18n';
import { copyText } from '../../services/device/clipboard';
import { toast, toastError } from '../prompts';

export const copyAndSay = (text: string): Promise<void> =>
  copyText(text).then(() => toast(i18n.t('common.copied')), toastError);
