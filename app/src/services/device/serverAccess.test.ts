import { serverAccess } from './serverAccess';

test('the token goes with a path on our server, and with nothing else', () => {
  serverAccess.set({ address: 'https://kith.example', accessToken: 'secret' });

  expect(serverAccess.source('/files/1')).toEqual({
    uri: 'https://kith.example/files/1',
    headers: { Authorization: 'Bearer secret' },
  });
  for (const uri of ['file:///a.jpg', 'https://elsewhere.example/a.jpg']) {
    expect(serverAccess.source(uri)).toEqual({ uri });
  }
});
