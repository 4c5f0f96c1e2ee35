/** The emulators never contact a real project whose id starts with `demo-`. */
export const DEMO_PROJECT_ID = 'demo-tideover';

/** The key of the sign-in code hashes in the emulator. */
export const DEMO_CODE_SECRET = 'demo-code-secret';
