import { words } from './words';

export const notifications = words(
  {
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
    turnOn: 'Turn on',
    notNow: 'Not now',
    denied:
      'Notifications are not allowed on this device. Unread counts still show when you open Kith.',
    channel: 'Messages',
    newMessages_one: 'New message',
    newMessages_other: '{{count}} new messages',
    counted: '{{title}} ({{count}})',
    connected: 'Kith is connected',
    connectedText: 'You will hear of new messages.',
  },
  {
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
    turnOn: 'Activar',
    notNow: 'Ahora no',
    denied:
      'Este dispositivo no permite notificaciones. Verás los mensajes sin leer al abrir Kith.',
    channel: 'Mensajes',
    newMessages_one: 'Mensaje nuevo',
    newMessages_other: '{{count}} mensajes nuevos',
    counted: '{{title}} ({{count}})',
    connected: 'Kith está conectado',
    connectedText: 'Recibirás aviso de los mensajes nuevos.',
  },
);
