import { uuid } from '../../services/device/random';

export interface ChatRoute {
  key: string;
  name: 'Conversation';
  params: { chatId: string };
}

export const newRoute = (chatId: string): ChatRoute => ({
  key: uuid(),
  name: 'Conversation',
  params: { chatId },
});
