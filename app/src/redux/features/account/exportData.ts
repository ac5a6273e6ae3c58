import { routes } from '@kith/protocol';
import { i18n } from '../../../i18n';
import { downloads } from '../../../services/device/downloads';
import { deviceTimeZone } from '../../../utils/timeZone';
import type { AppThunk } from '../../thunk';

export const exportData =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { http }) => {
    // A browser reports no failure of a download, so first see that the server answers.
    await http.call(routes.getMe);
    const query = new URLSearchParams({
      language: i18n.language,
      timeZone: deviceTimeZone(),
    });
    await downloads.save({
      path: `${routes.exportMe.path}?${query}`,
      name: 'kith-export.zip',
      mime: 'application/zip',
      changes: true,
    });
  };
