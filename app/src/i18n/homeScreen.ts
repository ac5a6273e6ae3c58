import { words } from './words';

export const homeScreen = words(
  {
    add: 'Add Kith to your Home Screen',
    steps: 'Tap Share, then Add to Home Screen.',
    install: 'Install Kith',
    gain: 'It gets its own icon and window.',
    installNow: 'Install',
    notNow: 'Not now',
  },
  {
    add: 'Añade Kith a tu pantalla de inicio',
    steps: 'Toca Compartir y luego Añadir a pantalla de inicio.',
    install: 'Instala Kith',
    gain: 'Tendrá su propio icono y su ventana.',
    installNow: 'Instalar',
    notNow: 'Ahora no',
  },
);
