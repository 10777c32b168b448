import { LIMITS } from '@crm/domain';
import { expect, test } from 'vitest';
import { ROUTES } from '../src/routes';
import { clientOf, serverForFile } from './harness';

const server = serverForFile({ trustProxy: ['loopback'] });

test.each(['/api/health', '/api/me', '/nothing'])('%s has the security headers', async (path) => {
  const { headers } = await fetch(server.url + path);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('HTTPS is insisted on only once it is in use', async () => {
  const url = `${server.url}/api/health`;
  const plain = await fetch(url);
  expect(plain.headers.has('strict-transport-security')).toBe(false);
  expect(plain.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
  const proxied = await fetch(url, { headers: { 'x-forwarded-proto': 'https' } });
  expect(proxied.headers.has('strict-transport-security')).toBe(true);
});

test('the OpenAPI document describes every route from its schemas', async () => {
  const { paths } = await clientOf(server).get('/openapi.json');
  for (const { method, path, summary } of ROUTES) {
    expect(paths[path.replace(':id', '{id}')][method.toLowerCase()].summary).toBe(summary);
  }
  const customer = paths['/customers'].post.requestBody.content['application/json'].schema;
  expect(customer.required.sort()).toEqual(['accountNo', 'name', 'type']);
  expect(customer.properties.name.maxLength).toBe(LIMITS.name);
  expect(customer.properties.lat.type).toEqual(['number', 'null']);
  expect(paths['/customers'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'limit', required: false }),
  );
  const upload = paths['/files'].post.requestBody.content['multipart/form-data'].schema;
  expect(upload.required).toEqual(['file']);
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
});
