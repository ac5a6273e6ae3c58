import { routes } from '@kith/protocol';
import { i18n } from '../../../i18n';
import { checkDownload } from '../../../services/device/checkDownload';
import { downloads, type Saved } from '../../../services/device/downloads';
import { mediaCache } from '../../../services/media/mediaCache';
import { deviceTimeZone } from '../../../utils/timeZone';
import type { AppThunk } from '../../thunk';

const HOLDER = 'export';

export const exportData =
  (): AppThunk<Promise<Saved>> =>
  async (_dispatch, _getState, { http }) => {
    // A download cannot renew an old token, and a call does.
    await http.call(routes.getMe);
    const query = new URLSearchParams({
      language: i18n.language,
      timeZone: deviceTimeZone(),
    });
    const path = `${routes.exportMe.path}?${query}`;
    await checkDownload(path);
    await mediaCache.forget([HOLDER]);
    return downloads.save({
      path,
      name: 'kith-export.zip',
      mime: 'application/zip',
      holder: HOLDER,
    });
  };
