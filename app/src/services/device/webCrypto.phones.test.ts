test('a phone can seal once it has been given WebCrypto', async () => {
  delete globalThis.crypto;
  require('./webCrypto');
  const { newAccountKeys, openVault, sealVault } = require('../../crypto');
  const keys = await newAccountKeys(null);
  const box = await sealVault(keys, { note: 'ñandú' });
  expect(await openVault(keys, box)).toEqual({ note: 'ñandú' });
});
