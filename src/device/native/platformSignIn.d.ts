import type { Device } from '../device';

/** One file a platform: Google's library throws on import where it is not linked. */
export function createPlatformSignIn(
  googleClientId?: string,
): Device['platformSignIn'];
