import { routes } from '@kith/protocol';
import { api, mutation, query } from '../../api';

export const circleApi = api.injectEndpoints({
  endpoints: build => ({
    getCircle: query(build, routes.getCircle, ['circle'], { keep: true }),
    addNumber: mutation(build, routes.addNumber, ['circle']),
    removeWaitingNumber: mutation(build, routes.removeWaitingNumber, [
      'circle',
    ]),
    updateContact: mutation(build, routes.updateContact, ['circle']),
    createContactGroup: mutation(build, routes.createContactGroup, ['circle']),
    updateContactGroup: mutation(build, routes.updateContactGroup, ['circle']),
    deleteContactGroup: mutation(build, routes.deleteContactGroup, ['circle']),
    listBlocks: query(build, routes.listBlocks, ['blocks']),
    block: mutation(build, routes.block, ['blocks', 'circle', 'chats']),
    unblock: mutation(build, routes.unblock, ['blocks', 'circle', 'chats']),
  }),
});

export const {
  useGetCircleQuery,
  useUpdateContactMutation,
  useCreateContactGroupMutation,
  useUpdateContactGroupMutation,
  useDeleteContactGroupMutation,
  useListBlocksQuery,
} = circleApi;
