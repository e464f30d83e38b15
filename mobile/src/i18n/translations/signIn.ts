import { defineTranslations } from '../defineTranslations';

export const signIn = defineTranslations({
  en: {
    tagline: 'Swipe memes. Send the good ones. See who laughs.',
    continueWithEmail: 'Continue with e-mail',
    consent:
      'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy policy</privacy>.',
    emailTitle: "What's your e-mail?",
    emailHint: "We'll send you a six-digit code. No password needed.",
    emailLabel: 'E-mail',
    emailInvalid: 'Enter an address like name@example.com.',
    sendCode: 'Send code',
    codeTitle: 'Check your inbox',
    codeHint: 'Enter the code we sent to {{email}}.',
    codeLabel: 'Code',
    codeInvalid: 'The code has six digits.',
    submit: 'Sign in',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way',
    illustration: {
      top: "Entropy isn't",
      bottom: 'what it used to be',
      rejected: 'Reading the error message',
      approved: 'Running it again, but angrier',
    },
  },
  tr: {
    tagline: "Caps'leri kaydır. İyilerini gönder. Kim gülüyor, gör.",
    continueWithEmail: 'E-postayla devam et',
    consent:
      "Devam ederek <terms>Koşullar</terms>'ı ve <privacy>Gizlilik Politikası</privacy>'nı kabul etmiş olursun.",
    emailTitle: 'E-posta adresin ne?',
    emailHint: 'Sana altı haneli bir kod göndereceğiz. Şifreye gerek yok.',
    emailLabel: 'E-posta',
    emailInvalid: 'ad@example.com gibi bir adres yaz.',
    sendCode: 'Kodu gönder',
    codeTitle: 'Gelen kutuna bak',
    codeHint: '{{email}} adresine gönderdiğimiz kodu yaz.',
    codeLabel: 'Kod',
    codeInvalid: 'Kod altı haneli olmalı.',
    submit: 'Giriş yap',
    resendCode: 'Yeni kod gönder',
    codeResent: 'Yeni kodun yolda',
    illustration: {
      top: 'Nerede o eski',
      bottom: 'entropiler',
      rejected: 'Hata mesajını okumak',
      approved: 'Aynı tuşa daha sert basmak',
    },
  },
});
