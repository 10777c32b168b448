import { LIMITS } from '@crm/domain';

export const PASSWORD_HINT = `At least ${LIMITS.passwordMin} characters.`;
