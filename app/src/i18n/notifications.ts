import { reach } from './reach';
import { words } from './words';

export const notifications = words(
  {
    reach: reach.en,
    title: 'Notifications',
    direct: 'Direct chats',
    groups: 'Groups',
    previews: 'Show previews',
    stayConnected: 'Stay connected',
    notes: {
      previews: 'Notifications show what the message says',
      stayConnected:
        'Hear of messages while Kith is in the background. Uses more battery',
    },
    allow: 'Allow notifications',
    offer: 'Get notified',
    offerLimit: 'While Kith is open',
    turnOn: 'Turn on',
    notNow: 'Not now',
    denied:
      'Notifications are not allowed on this device. Unread counts still show when you open Kith.',
    channel: 'Messages',
    newMessages_one: 'New message',
    newMessages_other: '{{count}} new messages',
    counted: '{{title}} ({{count}})',
    reply: 'Reply',
    send: 'Send',
    markRead: 'Mark as read',
    replyWaits: 'Your reply is waiting for a connection.',
    replyFailed: 'Your reply was not sent. Open the chat to try again.',
    connected: 'Kith is connected',
    connectedText: 'You will hear of new messages.',
  },
  {
    reach: reach.es,
    title: 'Notificaciones',
    direct: 'Chats individuales',
    groups: 'Grupos',
    previews: 'Mostrar vista previa',
    stayConnected: 'Mantener la conexión',
    notes: {
      previews: 'Las notificaciones muestran lo que dice el mensaje',
      stayConnected:
        'Recibe avisos con Kith en segundo plano. Gasta más batería',
    },
    allow: 'Permitir notificaciones',
    offer: 'Recibe avisos',
    offerLimit: 'Con Kith abierto',
    turnOn: 'Activar',
    notNow: 'Ahora no',
    denied:
      'Este dispositivo no permite notificaciones. Verás los mensajes sin leer al abrir Kith.',
    channel: 'Mensajes',
    newMessages_one: 'Mensaje nuevo',
    newMessages_other: '{{count}} mensajes nuevos',
    counted: '{{title}} ({{count}})',
    reply: 'Responder',
    send: 'Enviar',
    markRead: 'Marcar como leído',
    replyWaits: 'Tu respuesta espera a que haya conexión.',
    replyFailed: 'Tu respuesta no se envió. Abre el chat para reintentarlo.',
    connected: 'Kith está conectado',
    connectedText: 'Recibirás aviso de los mensajes nuevos.',
  },
);
