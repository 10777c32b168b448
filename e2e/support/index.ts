export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export * from './api';
export * from './controls';
export { test } from './fixtures';
export { signIn } from './sign-in';
