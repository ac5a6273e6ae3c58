import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const HOST: Topic[] = ['host'];

export const hostApi = api.injectEndpoints({
  endpoints: build => ({
    getHostStatus: query(build, routes.getHostStatus, HOST),
    setRegistration: mutation(build, routes.setRegistration, HOST),
    listResidents: query(build, routes.listResidents, HOST),
    setSuspension: mutation(build, routes.setSuspension, HOST),
    createSignInLink: mutation(build, routes.createSignInLink),
    setResidentNumber: mutation(build, routes.setResidentNumber, HOST),
    listOpenInvitations: query(build, routes.listOpenInvitations, HOST),
    listNewcomers: query(build, routes.listNewcomers, HOST),
    approveNewcomer: mutation(build, routes.approveNewcomer, HOST),
    declineNewcomer: mutation(build, routes.declineNewcomer, HOST),
  }),
});
