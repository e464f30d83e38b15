import { defineTranslations } from '../defineTranslations';

export const meme = defineTranslations({
  en: {
    credit: 'by {{creatorName}} · {{communityName}}',
    defaultAltText: 'Meme by {{creatorName}}',
    openPostHint: 'Opens the original post',
    imageFailed: "This image didn't load.",
    zoomHint: 'Opens the meme at full size',
  },
  tr: {
    credit: '{{creatorName}} paylaştı · {{communityName}}',
    defaultAltText: '{{creatorName}} tarafından paylaşılan caps',
    openPostHint: 'Orijinal gönderiyi açar',
    imageFailed: 'Bu görsel yüklenemedi.',
    zoomHint: "Caps'i tam boyutta açar",
  },
});
