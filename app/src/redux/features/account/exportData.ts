import { routes } from '@kith/protocol';
import { downloads } from '../../../services/device/downloads';
import type { AppThunk } from '../../thunk';

export const exportData =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { http }) => {
    // A browser reports no failure of a download, so first see that the server answers.
    await http.call(routes.getMe);
    await downloads.save({
      path: routes.exportMe.path,
      name: 'kith-export.zip',
      mime: 'application/zip',
      changes: true,
    });
  };
