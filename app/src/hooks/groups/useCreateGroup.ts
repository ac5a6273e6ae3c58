import type { Attachment } from '@kith/protocol';
import { useState } from 'react';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectSealsNewChats } from '../../redux/features/sealing/sealingSelectors';
import { uuid } from '../../services/device/random';
import { useGoToChat } from '../chats/useGoToChat';
import { useAppSelector } from '../redux';
import { useKeepEdits } from '../useKeepEdits';
import { useReportLeftOut } from './useReportLeftOut';
import { type TitleForm, useTitleForm } from './useTitleForm';

export interface CreateGroup {
  form: TitleForm;
  memberIds: string[];
  setMemberIds(ids: string[]): void;
  photo: Attachment | null;
  setPhoto(photo: Attachment | null): void;
  seal: boolean;
  setSeal(on: boolean): void;
  create(): void;
  busy: boolean;
  error: unknown;
}

/** What both steps fill in, so that going back loses nothing. */
export function useCreateGroup(stepBack?: () => void): CreateGroup {
  const openChat = useGoToChat();
  const reportLeftOut = useReportLeftOut();
  const form = useTitleForm();
  // A retry after a lost answer then makes no second group.
  const [clientId] = useState(() => uuid());
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [photo, setPhoto] = useState<Attachment | null>(null);
  const [seal, setSeal] = useState(useAppSelector(selectSealsNewChats));
  const [createChat, { isLoading, error }] = groupsApi.useCreateChatMutation();
  const saved = useKeepEdits(
    form.formState.isDirty || memberIds.length > 0 || photo !== null,
    stepBack,
  );
  const submit = form.handleSubmit(async ({ title }) => {
    const body = { title, memberIds, photoId: photo?.id, clientId };
    // The engine reads `seal`, and the server never sees it.
    const input = { body: { type: 'group' as const, ...body }, seal };
    const { data } = await createChat(input);
    if (!data) return;
    saved();
    openChat(data.id);
    if (data.memberCount <= memberIds.length) {
      await reportLeftOut(data.id, memberIds);
    }
  });
  return {
    form,
    memberIds,
    setMemberIds,
    photo,
    setPhoto,
    seal,
    setSeal,
    create: () => submit(),
    busy: isLoading,
    error,
  };
}
