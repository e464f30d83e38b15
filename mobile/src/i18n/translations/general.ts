import { defineTranslations } from '../defineTranslations';

export const general = defineTranslations({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    undo: 'Undo',
    retry: 'Try again',
    loading: 'Loading',
    language: 'Language',
    labelWithBadge: '{{label}}, {{badgeCount}} new',
    offline: 'Offline',
    offlineHint: "This will load when you're back online.",
    tabs: { deck: 'Deck', mailbox: 'Mailbox', profile: 'Profile' },
  },
  tr: {
    back: 'Geri',
    cancel: 'Vazgeç',
    close: 'Kapat',
    save: 'Kaydet',
    undo: 'Geri al',
    retry: 'Tekrar dene',
    loading: 'Yükleniyor',
    language: 'Dil',
    labelWithBadge: '{{label}}, {{badgeCount}} yeni',
    offline: 'Çevrimdışı',
    offlineHint: 'Bağlantın geri gelince burası yüklenecek.',
    tabs: { deck: 'Deste', mailbox: 'Mesajlar', profile: 'Profil' },
  },
});
