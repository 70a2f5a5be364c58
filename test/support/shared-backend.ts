import { connectBackend } from './backend';

/** This connects to the project that the app and the Functions emulator use. */
export const backend = connectBackend();

// The emulator scans a whole collection for each query, so large menus would slow later tests.
afterEach(() => backend.deleteSeededMenus());
afterAll(() => backend.disconnect());
