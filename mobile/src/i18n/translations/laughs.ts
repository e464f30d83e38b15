import { defineTranslations } from '../defineTranslations';

export const laughs = defineTranslations({
  en: {
    laugh: 'Laugh',
    youLaughed: '😂 You laughed',
    badge: '😂 laughed · {{time}}',
    toast: {
      oneLaugh: '{{name}} laughed at your meme',
      oneFriend: '{{name}} laughed at {{laughCount}} of your memes',
      twoFriends: '{{laughCount}} laughs from {{name}} and {{otherName}}',
      manyFriends: '{{laughCount}} laughs, the latest from {{name}}',
      progress: '+{{scoredCount}} · {{remainingLaughCount}} more to {{level}}',
      topLevel: '+{{scoredCount}} · {{laughsCaused}} laughs caused',
      unscored: "It's their own upload, so it doesn't count",
    },
    levelUp: {
      title: 'New level!',
      announcement: 'New level: {{level}}',
    },
  },
  tr: {
    laugh: 'Gül',
    youLaughed: '😂 Güldün',
    badge: '😂 güldü · {{time}}',
    toast: {
      oneLaugh: "{{name}} caps'ine güldü",
      oneFriend: "{{name}} {{laughCount}} caps'ine güldü",
      twoFriends: '{{name}} ve {{otherName}} {{laughCount}} kez güldü',
      manyFriends: '{{laughCount}} kahkaha! En son {{name}} güldü',
      progress:
        '+{{scoredCount}} · {{level}} olmana {{remainingLaughCount}} kaldı',
      topLevel: '+{{scoredCount}} · toplam {{laughsCaused}} kahkaha',
      unscored: 'Kendi yüklediği caps olduğu için sayılmıyor',
    },
    levelUp: {
      title: 'Seviye atladın!',
      announcement: 'Yeni seviyen: {{level}}',
    },
  },
});
