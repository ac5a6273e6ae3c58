import { createContext, useContext } from 'react';

export const ChatBeside = createContext<string | null>(null);

/** On a wide window, the id of the conversation that stands beside the chat list. */
export const useChatBeside = (): string | null => useContext(ChatBeside);
