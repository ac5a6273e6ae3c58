import type { Member } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { groupsApi } from '../../redux/features/groups/groupsApi';

const NOBODY: Member[] = [];

/** Oldest first. Empty until loaded, and without a chat. */
export function useMembers(chatId: string | undefined): { members: Member[] } {
  const { currentData } = groupsApi.useListMembersQuery(
    chatId ? { params: { id: chatId } } : skipToken,
  );
  return { members: currentData?.members ?? NOBODY };
}
