import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { i18n } from '../../i18n';
import { openAddress, openLink } from '../../services/device/links';
import { formatPhone } from '../../utils/formatPhone';
import { confirm, toastError } from '../prompts';

function describe(href: string) {
  const [, scheme, rest = ''] = /^(tel|mailto):(.*)/.exec(href) ?? [];
  switch (scheme) {
    case 'tel':
      return { kind: 'phone', icon: Phone, text: formatPhone(rest) } as const;
    case 'mailto':
      return {
        kind: 'mail',
        icon: Mail,
        text: decodeURIComponent(rest),
      } as const;
    default:
      return { kind: 'web', icon: Link, text: href } as const;
  }
}

/** Shows where a link, a number or a mail address leads before it is followed. */
export async function askAndOpen(href: string): Promise<void> {
  const { kind, ...shown } = describe(href);
  const sure = await confirm({
    ...shown,
    title: i18n.t(`conversation.open.${kind}Title`),
    action: i18n.t(`conversation.open.${kind}`),
  });
  const open = kind === 'web' ? openLink : openAddress;
  if (sure) await open(href).catch(toastError);
}
