import { randomUUID } from 'node:crypto';

import { connectBackend } from './backend';

/** Each test file gets its own project, because the code under test queries every restaurant. */
export const backend = connectBackend(`demo-${randomUUID()}`);

afterAll(() => backend.disconnect());
afterEach(() => jest.restoreAllMocks());
