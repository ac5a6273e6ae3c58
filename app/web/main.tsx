import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { i18n } from '../src/i18n';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// Screen readers choose their voice by this.
const declare = (language: string): void =>
  void (document.documentElement.lang = language);
declare(i18n.language);
i18n.on('languageChanged', declare);
