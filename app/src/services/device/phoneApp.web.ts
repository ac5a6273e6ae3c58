import type * as Phone from './phoneApp';

export const openInPhoneApp: typeof Phone.openInPhoneApp =
  /Android|iPhone|iPad/.test(navigator.userAgent)
    ? link => location.assign(link)
    : null;
