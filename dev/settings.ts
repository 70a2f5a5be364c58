/** The `demo-` prefix keeps the emulators from contacting any real project. */
export const DEMO_PROJECT_ID = 'demo-platebell';

export const DEMO_LOGIN = { email: 'demo@example.com', password: 'platebell' };

/** The dev push sender reports tokens with this prefix as failed. */
export const INVALID_TOKEN_PREFIX = 'invalid-';

export const DEMO_PRIVACY_POLICY_URL = 'https://example.com/privacy';

/** The dev push sender rejects a batch that contains this token, as an unavailable gateway does. */
export const REJECTED_TOKEN = 'rejected';
