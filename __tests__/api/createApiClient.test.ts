import { ApiError } from '../../src/api/ApiError';
import { getProfile, updateProfile } from '../../src/api/generated';
import { dropRequest, respondWithError } from '../support/faultProxy';
import { setUpSyncFixture } from '../support/syncFixture';

const fixture = setUpSyncFixture();

test('converts an error body to an ApiError', async () => {
  const { api } = await fixture.startRegisteredClient();

  const request = updateProfile({ client: api, body: { display_name: 'A' } });

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({
    code: 'invalid_value',
    status: 422,
    field: 'display_name',
  });
});

test('reports a dropped connection as unreachable', async () => {
  const { api, proxy } = await fixture.startClient();
  proxy.setInterceptor('GET /me', dropRequest);

  await expect(getProfile({ client: api })).rejects.toMatchObject({
    code: 'unreachable',
    status: null,
  });
});

test('reports a failed request as offline when the phone has no connection', async () => {
  const { api, proxy, isOnline } = await fixture.startClient();
  proxy.setInterceptor('GET /me', dropRequest);
  isOnline.setState(false);

  await expect(getProfile({ client: api })).rejects.toMatchObject({
    code: 'offline',
  });
});

test('reports a timeout as unreachable', async () => {
  const { api, proxy } = await fixture.startClient();
  proxy.setInterceptor('GET /me', () => new Promise(() => {}));

  await expect(getProfile({ client: api, timeout: 10 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test("reports a reverse proxy's error page as unavailable", async () => {
  const { api, proxy } = await fixture.startClient();
  proxy.setInterceptor('GET /me', respondWithError(502));

  await expect(getProfile({ client: api })).rejects.toMatchObject({
    code: 'unavailable',
    status: 502,
  });
});

test('rejects a response that does not match its schema', async () => {
  const { api, proxy } = await fixture.startClient();
  proxy.setInterceptor('GET /me', async () => ({ status: 200, body: '{}' }));

  await expect(getProfile({ client: api })).rejects.toThrow('display_name');
});
