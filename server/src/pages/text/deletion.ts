import type { Language } from '@kikir/common';

const en = {
  consequences:
    'Your Kikir account closes at once, and nobody can see it any more. Your profile, e-mail address, messages, swipes and uploads are then erased for good, usually within a day and always within 30 days.',
  instructions:
    'Enter the address you sign in with, and we’ll send you a code to check that it’s you. This works for a suspended account too.',
  fields: {
    email: {
      label: 'E-mail address',
      invalid: 'Enter a full address, such as name@example.com.',
    },
    code: {
      label: 'Six-digit code',
      invalid: 'That code is wrong or has expired. Check it, or get a new one.',
    },
  },
  sendCode: 'Send me a code',
  codeSentTo: 'We sent a code to',
  warning: 'Entering it deletes your account. This can’t be undone.',
  confirm: 'Delete my account',
  restart: 'Get a new code or change the address',
  done: 'Done. If this address had a Kikir account, it is now closed, and its data will be erased within 30 days.',
  unavailable: 'That didn’t work on our side. Please try again in a moment.',
  formatRateLimit: (minutes: number): string =>
    `Too many tries. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
};

export const DELETION_TEXT: Record<Language, typeof en> = {
  en,
  tr: {
    consequences:
      'Kikir hesabın hemen kapanır ve artık kimseye görünmez. Ardından profilin, e-posta adresin, mesajların, kaydırmaların ve yüklediklerin genellikle bir gün, en geç 30 gün içinde kalıcı olarak silinir.',
    instructions:
      'Giriş yaparken kullandığın adresi yaz, sen olduğunu doğrulamak için bir kod gönderelim. Askıya alınmış bir hesabı da buradan silebilirsin.',
    fields: {
      email: {
        label: 'E-posta adresi',
        invalid: 'Adresi ad@example.com gibi eksiksiz yaz.',
      },
      code: {
        label: 'Altı haneli kod',
        invalid:
          'Kod yanlış ya da süresi dolmuş. Kontrol et veya yeni kod iste.',
      },
    },
    sendCode: 'Kod gönder',
    codeSentTo: 'Kodu şu adrese gönderdik:',
    warning:
      'Kodu girip onayladığında hesabın silinir. Bu işlem geri alınamaz.',
    confirm: 'Hesabımı sil',
    restart: 'Yeni kod iste veya adresi değiştir',
    done: 'İşlem tamam. Bu adrese bağlı bir Kikir hesabı varsa kapatıldı; verileri 30 gün içinde silinecek.',
    unavailable: 'Bizden kaynaklanan bir sorun oldu. Birazdan tekrar dene.',
    formatRateLimit: minutes =>
      `Çok fazla deneme yapıldı. ${minutes} dakika sonra tekrar dene.`,
  },
};
