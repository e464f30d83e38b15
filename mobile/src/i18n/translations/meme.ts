import { defineTranslations } from '../defineTranslations';

export const meme = defineTranslations({
  en: {
    credit: 'by {{creatorName}} · {{communityName}}',
    defaultAltText: 'Meme by {{creatorName}}',
    openPostHint: 'Opens the original post',
  },
  tr: {
    credit: '{{creatorName}} paylaştı · {{communityName}}',
    defaultAltText: '{{creatorName}} tarafından paylaşılan caps',
    openPostHint: 'Orijinal gönderiyi açar',
  },
});
