import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

test('only an access token exactly as the server signed it is taken', async () => {
  const { accessToken } = await server.person('Ana');
  const statusWith = async (token: string) =>
    (await Object.assign(server.guest(), { accessToken: token }).try('getMe'))
      .status;
  expect(await statusWith(accessToken)).toBe(200);

  const claims = decodeJwt(accessToken);
  const [header, , signature] = accessToken.split('.');
  const longer = JSON.stringify({ ...claims, exp: 9e9 });
  for (const token of [
    '',
    '.',
    `${accessToken}A`,
    accessToken.slice(0, -1),
    `${header}.${Buffer.from(longer).toString('base64url')}.${signature}`,
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32)),
  ]) {
    expect(await statusWith(token), token).toBe(401);
  }
});
