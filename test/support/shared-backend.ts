import { connectBackend } from './backend';

/** The project that the app and the Functions emulator use. */
export const backend = connectBackend();

afterAll(() => backend.disconnect());
