import { afterEach, expect, test, vi } from 'vitest';

async function addressOfBuild(isRelease, address) {
  vi.resetModules().stubGlobal('__DEV__', !isRelease).stubEnv('EXPO_PUBLIC_API_URL', address);
  return (await import('./server-address')).serverAddress;
}

afterEach(() => vi.unstubAllGlobals().unstubAllEnvs());

test.each(['http://pets.example', 'pets.example', '', undefined])(
  'a release build refuses the address %j',
  async (address) => {
    await expect(addressOfBuild(true, address)).rejects.toThrow('HTTPS only');
  },
);

test('a release build takes HTTPS, and a development build takes HTTP too', async () => {
  expect(await addressOfBuild(true, ' https://pets.example/ ')).toBe('https://pets.example');
  expect(await addressOfBuild(false, undefined)).toBe('http://localhost:8080');
});
