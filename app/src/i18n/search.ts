import { words } from './words';

export const search = words(
  {
    inChat: 'Search in {{title}}',
    chats: 'Chats',
    messages: 'Messages',
    promptTitle: 'Search your messages',
    promptText: 'Type at least 2 characters. Any part of a word will do.',
    noneTitle: 'No results',
    noneText: 'No message contains “{{query}}”.',
    noMessages: 'No messages match.',
  },
  {
    inChat: 'Buscar en {{title}}',
    chats: 'Chats',
    messages: 'Mensajes',
    promptTitle: 'Busca en tus mensajes',
    promptText:
      'Escribe al menos 2 caracteres. Vale cualquier parte de una palabra.',
    noneTitle: 'Sin resultados',
    noneText: 'Ningún mensaje contiene «{{query}}».',
    noMessages: 'Ningún mensaje coincide.',
  },
);
