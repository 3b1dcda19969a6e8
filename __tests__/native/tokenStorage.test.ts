import { createFakePhone } from '../support/phone/createFakePhone';

async function createSignedInPhone() {
  const phone = createFakePhone('ios');
  const { tokenStorage } = phone.createServices();
  await tokenStorage.readSecret();
  await tokenStorage.writeSecret('token');
  return phone;
}

test('keeps the token across launches', async () => {
  const phone = await createSignedInPhone();

  expect(await phone.createServices().tokenStorage.readSecret()).toBe('token');
});

test('removes the token of a previous install', async () => {
  const phone = await createSignedInPhone();

  await phone.database.removeMany(await phone.database.getAllKeys());

  expect(await phone.createServices().tokenStorage.readSecret()).toBeNull();
});

test('keeps the token when the install marker cannot be read', async () => {
  const phone = await createSignedInPhone();
  const { tokenStorage } = phone.createServices();
  jest
    .spyOn(phone.database, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));

  await expect(tokenStorage.readSecret()).rejects.toThrow('database is locked');

  expect(await tokenStorage.readSecret()).toBe('token');
});

test('reads a token that cannot be decrypted as absent', async () => {
  const phone = await createSignedInPhone();
  phone.keychain.getGenericPassword.mockRejectedValue(
    new Error('decryption failed'),
  );

  expect(await phone.createServices().tokenStorage.readSecret()).toBeNull();
});

test('clears the token', async () => {
  const { tokenStorage } = (await createSignedInPhone()).createServices();

  await tokenStorage.clearSecret();

  expect(await tokenStorage.readSecret()).toBeNull();
});
