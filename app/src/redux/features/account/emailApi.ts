import { routes } from '@kith/protocol';
import { api, mutation, query } from '../../api';

export const emailApi = api.injectEndpoints({
  endpoints: build => ({
    getEmail: query(build, routes.getEmail, ['me']),
    setEmail: mutation(build, routes.setEmail, ['me']),
    verifyEmail: mutation(build, routes.verifyEmail, ['me']),
    removeEmail: mutation(build, routes.removeEmail, ['me']),
    updateReminders: mutation(build, routes.updateReminders, ['me']),
  }),
});
