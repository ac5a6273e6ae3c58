import { words } from './words';

/** Pinned and saved messages. */
export const keeping = words(
  {
    pinned: 'Pinned message',
    pinnedOf: 'Pinned message {{number}} of {{count}}',
    save: 'Save',
    unsave: 'Remove from saved',
    wasSaved: 'Saved. Find it in Settings.',
    saved: 'Saved messages',
    noneTitle: 'No saved messages',
    noneText: 'Hold a message and choose Save. Only you see this list.',
  },
  {
    pinned: 'Mensaje fijado',
    pinnedOf: 'Mensaje fijado {{number}} de {{count}}',
    save: 'Guardar',
    unsave: 'Quitar de guardados',
    wasSaved: 'Guardado. Lo encontrarás en Ajustes.',
    saved: 'Mensajes guardados',
    noneTitle: 'No hay mensajes guardados',
    noneText:
      'Mantén pulsado un mensaje y elige Guardar. Solo tú ves esta lista.',
  },
);
