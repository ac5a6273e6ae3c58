test('a phone can seal once it has been given WebCrypto', async () => {
  delete globalThis.crypto;
  require('./webCrypto');
  const {
    newAccountKeys,
    decryptVault,
    encryptVault,
  } = require('../../crypto');
  const keys = await newAccountKeys(null);
  const box = await encryptVault(keys, { note: 'ñandú' });
  expect(await decryptVault(keys, box)).toEqual({ note: 'ñandú' });
});
