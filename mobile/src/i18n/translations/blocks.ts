import { defineTranslations } from '../defineTranslations';

export const blocks = defineTranslations({
  en: {
    title: 'Blocked and muted',
    block: 'Block',
    userBlocked: 'Blocked @{{handle}}',
    blocked: 'Blocked',
    unblock: 'Unblock',
    noBlocks:
      "You haven't blocked anyone. You can block someone from their profile.",
    muted: 'Muted',
    unmute: 'Unmute',
    noMutes:
      "Nothing is muted. Use a card's Report button to mute its creator or community.",
    muteKinds: { creator: 'Creator', community: 'Community' },
  },
  tr: {
    title: 'Engel listesi',
    block: 'Engelle',
    userBlocked: '@{{handle}} engellendi',
    blocked: 'Engellenenler',
    unblock: 'Engeli kaldır',
    noBlocks: 'Kimseyi engellemedin. Birini profilinden engelleyebilirsin.',
    muted: 'Sessize alınanlar',
    unmute: 'Sesini aç',
    noMutes:
      'Sessize aldığın bir şey yok. Bir kişiyi ya da topluluğu karttaki Şikâyet et düğmesinden sessize alabilirsin.',
    muteKinds: { creator: 'Kişi', community: 'Topluluk' },
  },
});
