import { words } from './words';

/** The app's own failures. The server's refusals are worded in English by the protocol. */
export const errors = words(
  {
    offline: 'Check your connection and try again.',
    timeout: 'The server took too long to answer.',
    device_storage: 'This device has no room to store it.',
    damaged: 'It was damaged on this device. Only its text could be kept.',
    deletion_unknown:
      'No answer came, so your account may or may not be deleted. If you are still signed in once Kith connects, it was not.',
    app_fault: 'Something went wrong in the app. Try again.',
    rolled_back: 'The server went back to an earlier copy of its data.',
    invalid_address: 'No Kith server answers at this address.',
    keys_locked: 'This device is locked, and cannot use sealed chats yet.',
    keys_missing: 'Someone has yet to open Kith, which makes their keys.',
    keys_changed: 'Someone has new keys, which you have yet to accept.',
    file_damaged:
      'This file was cut short or altered, so it cannot be opened. Ask for it again.',
    link_altered:
      'What the devices sent each other was altered on its way, so no keys were taken. Try again with the QR code.',
    link_keyless:
      'That device does not have your keys. Use one that opens your sealed chats.',
    recovery_mistyped: 'This code is mistyped. Check each character.',
    recovery_wrong: 'This is not the latest recovery code of this account.',
    insecure_address: 'The address must start with https://',
    permission: {
      camera: 'Kith may not use the camera. You can allow it in the settings.',
      microphone:
        'Kith may not use the microphone. You can allow it in the settings.',
      photos: 'Kith may not use your photos. You can allow it in the settings.',
    },
    unavailable: {
      camera: 'No camera is free on this device.',
      microphone: 'No microphone is free on this device.',
      viewer: 'No app on this device opens this kind of file.',
    },
    unknown: 'Something went wrong. Try again.',
    invalidValue: 'This is not valid',
    limits: {
      newDirectChats: 'You have started many new chats.',
      newGroups: 'You have created many groups.',
      groupRequests: 'You have added many people who do not know you.',
      contactHashes: 'You have looked up many numbers today.',
      smsPerDay: 'This server has sent all its codes for today.',
      other: 'Too many attempts.',
    },
    waitSeconds_one: 'Try again in {{count}} second.',
    waitSeconds_other: 'Try again in {{count}} seconds.',
    waitMinutes: 'Try again in {{count}} minutes.',
    waitHours: 'Try again in {{count}} hours.',
  },
  {
    offline: 'Revisa tu conexión e inténtalo de nuevo.',
    timeout: 'El servidor tardó demasiado en responder.',
    device_storage: 'No queda espacio en este dispositivo.',
    damaged: 'Se dañó en este dispositivo. Solo se pudo conservar su texto.',
    deletion_unknown:
      'No hubo respuesta, así que no se sabe si tu cuenta se eliminó. Si tu sesión sigue abierta cuando Kith se conecte, no se eliminó.',
    app_fault: 'Algo falló en la aplicación. Inténtalo de nuevo.',
    rolled_back: 'El servidor volvió a una copia anterior de sus datos.',
    invalid_address: 'Ningún servidor de Kith responde en esta dirección.',
    keys_locked:
      'Este dispositivo está bloqueado y aún no puede usar chats sellados.',
    keys_missing:
      'Alguien aún tiene que abrir Kith para que se creen sus claves.',
    keys_changed: 'Alguien tiene claves nuevas que aún no has aceptado.',
    file_damaged:
      'Este archivo está incompleto o alterado y no se puede abrir. Pídelo de nuevo.',
    link_altered:
      'Lo que se enviaron los dispositivos se alteró por el camino, así que no se aceptó ninguna clave. Prueba con el código QR.',
    link_keyless:
      'Ese dispositivo no tiene tus claves. Usa uno que abra tus chats sellados.',
    recovery_mistyped: 'El código está mal escrito. Revisa cada carácter.',
    recovery_wrong:
      'Este no es el último código de recuperación de esta cuenta.',
    insecure_address: 'La dirección debe empezar por https://',
    permission: {
      camera: 'Kith no puede usar la cámara. Puedes permitirlo en los ajustes.',
      microphone:
        'Kith no puede usar el micrófono. Puedes permitirlo en los ajustes.',
      photos: 'Kith no puede usar tus fotos. Puedes permitirlo en los ajustes.',
    },
    unavailable: {
      camera: 'No hay ninguna cámara libre en este dispositivo.',
      microphone: 'No hay ningún micrófono libre en este dispositivo.',
      viewer: 'Ninguna app de este dispositivo abre este tipo de archivo.',
    },
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
    invalidValue: 'Esto no es válido',
    limits: {
      newDirectChats: 'Has iniciado muchos chats nuevos.',
      newGroups: 'Has creado muchos grupos.',
      groupRequests: 'Has añadido a muchas personas que no te conocen.',
      contactHashes: 'Has buscado muchos números hoy.',
      smsPerDay: 'Este servidor ya envió todos sus códigos de hoy.',
      other: 'Demasiados intentos.',
    },
    waitSeconds_one: 'Inténtalo dentro de {{count}} segundo.',
    waitSeconds_other: 'Inténtalo dentro de {{count}} segundos.',
    waitMinutes: 'Inténtalo dentro de {{count}} minutos.',
    waitHours: 'Inténtalo dentro de {{count}} horas.',
  },
);
