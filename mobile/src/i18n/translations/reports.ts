import { defineTranslations } from '../defineTranslations';

export const reports = defineTranslations({
  en: {
    report: 'Report',
    reported: 'Reported',
    addReason: 'Add reason',
    reasonQuestion: "What's wrong?",
    reasons: {
      duplicate: 'Repost',
      spam: 'Spam',
      hate: 'Hate',
      sexual: 'Sexual content',
      other: 'Something else',
    },
  },
  tr: {
    report: 'Şikâyet et',
    reported: 'Şikâyet edildi',
    addReason: 'Sebep belirt',
    reasonQuestion: 'Sorun ne?',
    reasons: {
      duplicate: 'Tekrar paylaşım',
      spam: 'İstenmeyen içerik',
      hate: 'Nefret söylemi',
      sexual: 'Cinsel içerik',
      other: 'Başka bir neden',
    },
  },
});
