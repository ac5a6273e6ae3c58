import { own, refused } from './kinds';

export const emailCalls = () => ({
  getEmail: own(),
  setEmail: refused({ body: { email: 'ana@example.org', language: 'es' } }),
  verifyEmail: refused({ body: { code: '000000' } }),
  updateReminders: own({ body: { afterSeconds: 60, language: 'es' } }),
  removeEmail: own(),
});
