import { defineTranslations } from '../defineTranslations';

export const settings = defineTranslations({
  en: {
    title: 'Settings',
    privateHint: 'You approve each new follower.',
    privateHintWithRequests:
      'Turning this off accepts every waiting follow request.',
    categories: 'Categories',
    blockedAndMuted: 'Blocked and muted',
    terms: 'Terms',
    privacy: 'Privacy policy',
    contact: 'Contact us',
    signOut: 'Sign out',
    unsentTitle: 'Not everything is sent',
    unsentMessage:
      "Some of your swipes, laughs, messages or reports haven't reached Kikir yet. If you sign out now, they will be lost.",
    signOutAnyway: 'Sign out anyway',
    deleteAccount: 'Delete my account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      "You'll be signed out everywhere, and your account will disappear for everyone right away. Your profile, messages, swipes and uploads will be erased within 30 days. This can't be undone.",
    deleteConfirm: 'Delete for good',
    deletionStarted: 'Your account is being deleted',
  },
  tr: {
    title: 'Ayarlar',
    privateHint: 'Yeni takipçileri sen onaylarsın.',
    privateHintWithRequests:
      'Kapatırsan bekleyen tüm takip istekleri kabul edilir.',
    categories: 'Kategoriler',
    blockedAndMuted: 'Engellenenler ve sessize alınanlar',
    terms: 'Koşullar',
    privacy: 'Gizlilik Politikası',
    contact: 'Bize ulaş',
    signOut: 'Çıkış yap',
    unsentTitle: 'Gönderilmeyenler var',
    unsentMessage:
      "Bazı kaydırmaların, gülüşlerin, mesajların ya da şikâyetlerin henüz Kikir'e ulaşmadı. Şimdi çıkış yaparsan kaybolacaklar.",
    signOutAnyway: 'Yine de çıkış yap',
    deleteAccount: 'Hesabımı sil',
    deleteTitle: 'Hesabın silinsin mi?',
    deleteMessage:
      'Tüm cihazlarda oturumun kapanır ve hesabın hemen herkesten gizlenir. Profilin, mesajların, kaydırmaların ve yüklediklerin 30 gün içinde silinir. Bu işlem geri alınamaz.',
    deleteConfirm: 'Kalıcı olarak sil',
    deletionStarted: 'Hesabın siliniyor',
  },
});
