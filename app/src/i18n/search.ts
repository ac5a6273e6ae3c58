import { words } from './words';

export const search = words(
  {
    inChat: 'Search in {{title}}',
    chats: 'Chats',
    messages: 'Messages',
    promptTitle: 'Search your messages',
    promptText:
      'Type at least 2 characters. Words can be in any order; put a phrase in quotes.',
    sentBy: 'Sent by',
    anyone: 'Anyone',
    from: 'From {{name}}',
    fromAnyone: 'From anyone',
    fromYou: 'From you',
    noneTitle: 'No results',
    noneText: 'No message contains “{{query}}”.',
    noMessages: 'No messages match.',
    onDevice: 'What you search for in a sealed chat stays on this device.',
    toServer:
      'The server sees what you search for here. To keep it private, search inside a sealed chat.',
    locked: 'Sealed messages are left out until you unlock this device.',
  },
  {
    inChat: 'Buscar en {{title}}',
    chats: 'Chats',
    messages: 'Mensajes',
    promptTitle: 'Busca en tus mensajes',
    promptText:
      'Escribe al menos 2 caracteres. Las palabras pueden ir en cualquier orden; pon una frase entre comillas.',
    sentBy: 'Enviado por',
    anyone: 'Cualquiera',
    from: 'De {{name}}',
    fromAnyone: 'De cualquiera',
    fromYou: 'Tuyos',
    noneTitle: 'Sin resultados',
    noneText: 'Ningún mensaje contiene «{{query}}».',
    noMessages: 'Ningún mensaje coincide.',
    onDevice: 'Lo que buscas en un chat sellado no sale de este dispositivo.',
    toServer:
      'El servidor ve lo que buscas aquí. Para que sea privado, busca dentro de un chat sellado.',
    locked:
      'Los mensajes sellados no aparecen hasta que desbloquees este dispositivo.',
  },
);
