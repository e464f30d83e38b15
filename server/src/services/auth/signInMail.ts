import type { Language } from '@kikir/common';
import type { Mail } from '../mailer';

export function composeSignInMail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): Omit<Mail, 'to'> {
  switch (language) {
    case 'en':
      return {
        subject: `${code} is your Kikir code`,
        text: [
          `Your Kikir code is ${code}.`,
          `It works once, within ${lifetimeMinutes} minutes. Don't share it with anyone.`,
          "If you didn't ask for it, you can ignore this e-mail.",
        ].join('\n\n'),
      };
    case 'tr':
      return {
        subject: `Kikir kodun: ${code}`,
        text: [
          `Kikir kodun: ${code}`,
          `Kod ${lifetimeMinutes} dakika geçerli ve tek kullanımlık. Kimseyle paylaşma.`,
          'Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.',
        ].join('\n\n'),
      };
  }
}
