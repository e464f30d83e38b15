import { defineTranslations } from '../defineTranslations';

export const onboarding = defineTranslations({
  en: {
    handleTitle: 'Pick your name',
    handleHint: 'Friends find you by your handle.',
    handleLabel: 'Handle',
    handleRule:
      '{{minHandleLength}}–{{maxHandleLength}} characters: a–z, 0–9 and _',
    handleInvalid:
      'Use {{minHandleLength}}–{{maxHandleLength}} characters, from a–z, 0–9 and _ only.',
    displayNameLabel: 'Display name',
    displayNameInvalid:
      'Enter a name of up to {{maxDisplayNameLength}} characters.',
    continue: 'Continue',
    switchAccount: 'Use another e-mail',
    categoriesTitle: 'What makes you laugh?',
    categoriesHint: "Pick at least one. We'll learn the rest as you swipe.",
    start: 'Start swiping',
  },
  tr: {
    handleTitle: 'Adını seç',
    handleHint: 'Arkadaşların seni kullanıcı adınla bulur.',
    handleLabel: 'Kullanıcı adı',
    handleRule:
      '{{minHandleLength}}–{{maxHandleLength}} karakter: a–z, 0–9 ve _',
    handleInvalid:
      '{{minHandleLength}}–{{maxHandleLength}} karakter olmalı: a–z, 0–9 ve _ (ç, ğ, ö, ş, ü olmadan).',
    displayNameLabel: 'Görünen ad',
    displayNameInvalid:
      'En fazla {{maxDisplayNameLength}} karakterlik bir ad yaz.',
    continue: 'Devam et',
    switchAccount: 'Başka bir e-posta kullan',
    categoriesTitle: 'Seni ne güldürür?',
    categoriesHint: 'En az birini seç. Gerisini kaydırdıkça öğreniriz.',
    start: 'Kaydırmaya başla',
  },
});
