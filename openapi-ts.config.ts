import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: 'src/api/generated',
    // The client runtime refers to DOM types that React Native does not declare.
    header: ({ defaultValue }) => ['// @ts-nocheck', ...defaultValue],
    module: { resolve: path => (path === 'zod' ? 'zod/v3' : undefined) },
  },
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    {
      name: 'zod',
      compatibilityVersion: 3,
      dates: { offset: true },
      requests: false,
    },
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
