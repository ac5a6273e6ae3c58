import { words } from './words';

export const groupRules = words(
  {
    description: 'Description',
    add: 'Add a description',
    edit: 'Edit description',
    hint: 'People who join later see it too.',
    permissions: 'Permissions',
    onlyAdminsPost: 'Only admins can post',
    onlyAdminsPin: 'Only admins can pin',
    note: 'Everyone can still react and vote.',
  },
  {
    description: 'Descripción',
    add: 'Añadir una descripción',
    edit: 'Editar descripción',
    hint: 'Quienes se unan más tarde también la verán.',
    permissions: 'Permisos',
    onlyAdminsPost: 'Solo los admins pueden escribir',
    onlyAdminsPin: 'Solo los admins pueden fijar mensajes',
    note: 'Todos pueden seguir reaccionando y votando.',
  },
);
