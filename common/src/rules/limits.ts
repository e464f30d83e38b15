const MAX_UPLOAD_MEGABYTES = 8;

/** Limits that the app and the server both enforce. Lengths are in code points. */
export const LIMITS = {
  maxJsonBodyBytes: 100 * 1024,
  signInCodeLength: 6,
  minHandleLength: 3,
  maxHandleLength: 20,
  maxDisplayNameLength: 40,
  maxMessageLength: 1000,
  maxCaptionLength: 200,
  maxDeckSize: 50,
  maxHeldCards: 200,
  maxSwipeBatchSize: 100,
  maxUploadMegabytes: MAX_UPLOAD_MEGABYTES,
  maxUploadBytes: MAX_UPLOAD_MEGABYTES * 1024 * 1024,
  minImageSide: 200,
  maxImageSide: 4096,
  maxAnimationFrames: 600,
  maxAnimationPixels: 250_000_000,
} as const;
