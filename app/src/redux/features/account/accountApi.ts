import { FIRST_LEVEL, type Level, routes } from '@kith/protocol';
import { api, mutation, query } from '../../api';
import type { RootState } from '../../state';
import { keptAnswer } from '../cache/keptAnswer';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: query(build, routes.getSettings, [], { keep: true }),
    requestCode: mutation(build, routes.requestCode),
    updateMe: mutation(build, routes.updateMe),
    requestNumberCode: mutation(build, routes.requestNumberCode),
    changeNumber: mutation(build, routes.changeNumber),
    declineLink: mutation(build, routes.declineLink),
    listSessions: query(build, routes.listSessions, ['sessions']),
    endSession: mutation(build, routes.endSession, ['sessions']),
  }),
});

export const {
  useGetSettingsQuery,
  useRequestCodeMutation,
  useUpdateMeMutation,
  useListSessionsQuery,
  useEndSessionMutation,
} = accountApi;

const selectSettings = keptAnswer(accountApi.endpoints.getSettings);

/** Whether the server has all that this level added. Until it has said so, it has not. */
export const selectServerHasLevel = (state: RootState, level: Level): boolean =>
  (selectSettings(state)?.level ?? FIRST_LEVEL) >= level;
