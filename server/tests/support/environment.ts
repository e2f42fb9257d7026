/** The required variables, except the addresses that each test supplies. */
export const BASE_ENVIRONMENT = {
  MAIL_FROM: 'Hinowa <no-reply@example.com>',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  OPERATOR_NAME: 'Example Operator',
  CONTACT_EMAIL: 'support@example.com',
};
