import { FIRST_LEVEL, type Level } from '@kith/protocol';
import type { RootState } from '../../state';
import { accountApi } from './accountApi';

const selectSettings = accountApi.endpoints.getSettings.select();

/** Whether the server has all that this level added. Until it has said so, it has not. */
export const selectServerHasLevel = (state: RootState, level: Level): boolean =>
  (selectSettings(state).data?.level ?? FIRST_LEVEL) >= level;
