import { existsSync, readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import path from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;
const app = './apps/mobile/src';

/** The app's layers, top first. A folder imports only from the layers below its own. */
const layers = [['app'], ['features'], ['components', 'store'], ['services'], ['theme']];

const layerZones = layers.flatMap((layer, depth) =>
  layer.flatMap((folder) =>
    layers
      .slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => ({
        target: `${app}/${folder}`,
        from: `${app}/${other}`,
        message: 'Imports run one way: app → features → components, store → services → theme.',
      })),
  ),
);

const featuresDir = path.join(root, app, 'features');
const features = existsSync(featuresDir) ? readdirSync(featuresDir) : [];
const featureZones = features.map((feature) => ({
  target: [
    `${app}/app`,
    ...features.filter((other) => other !== feature).map((other) => `${app}/features/${other}`),
  ],
  from: `${app}/features/${feature}`,
  except: ['./index.ts'],
  message: `Import from '@/features/${feature}': its index.ts is its only door.`,
}));

const workspaceZones = [
  { target: './packages/domain/src', from: './apps' },
  { target: './apps/server/src', from: './apps/mobile' },
  { target: app, from: './apps/server' },
];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    '{data,demo-data,test-results,playwright-report}/',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(root, 'apps/mobile/tsconfig.json') } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // These parse every imported library to repeat what tsc already checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: root, zones: [...layerZones, ...featureZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              regex: '^(node:|react|expo|@expo|@react|@reduxjs|axios|fastify|kysely|pg$|better-sq)',
              message: 'The domain is pure: no React, Node, HTTP or SQL.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // Jest's mock factories can only `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Playwright fixtures call a function named `use` and destructure an empty first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
