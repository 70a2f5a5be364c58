import { randomUUID } from 'node:crypto';

import { connectBackend } from './backend';

/** A project of the test file's own, for code that scans every restaurant. */
export const backend = connectBackend(`demo-${randomUUID()}`);

afterAll(() => backend.disconnect());
afterEach(() => jest.restoreAllMocks());
