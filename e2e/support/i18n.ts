import { createRequire } from 'node:module';

// The app is a CommonJS package, and Node cannot detect its named exports for `import`.
const { createI18n } = createRequire(import.meta.url)('../../mobile/src/i18n');

/** The app's own translations. */
export const i18n = createI18n();
