import type { RequestErrorCode } from '../../services/requestError';
import { defineTranslations } from '../defineTranslations';

export const errors = defineTranslations<Record<RequestErrorCode, string>>({
  en: {
    unreachable: "Can't reach Kikir. Check your connection and try again.",
    invalid_input: "That doesn't look right. Check it and try again.",
    image_missing: 'Choose an image first.',
    image_type_unsupported: 'Choose a JPEG, PNG, GIF or WebP image.',
    image_heic:
      "HEIC images aren't supported. Choose a JPEG, PNG, GIF or WebP.",
    image_corrupt: 'That image is empty or damaged. Choose another.',
    image_sides_too_short:
      'That image is too small. Each side must be at least {{minImageSide}} px.',
    image_sides_too_long:
      'That image is too big. Each side can be at most {{maxImageSide}} px.',
    animation_too_long:
      'That animation is too long. Use a smaller one with at most {{maxAnimationFrames}} frames.',
    unauthenticated: "You've been signed out. Sign in again to carry on.",
    wrong_code: 'That code is wrong or has expired.',
    suspended: 'This account has been suspended for breaking the Terms.',
    deleting: "This account is being deleted, so you can't sign in to it.",
    forbidden: "You don't have permission to do that.",
    handle_required: 'Choose your handle first.',
    not_friends: 'You can only message friends who follow you back.',
    cannot_laugh: 'You can only laugh at memes sent to you.',
    not_found: "That's no longer available.",
    meme_unavailable: 'That meme is no longer available.',
    handle_taken: 'That handle is taken. Try another.',
    id_conflict: "That couldn't be sent. Try again.",
    swipe_not_latest: 'Only your last swipe can be undone.',
    body_too_large: "That's too large to send.",
    image_too_large:
      'That image is too large. The limit is {{maxUploadMegabytes}} MB.',
    rate_limited: 'Too many tries. Try again in {{waitMinutes}} min.',
    internal: 'Something went wrong. Try again.',
    unavailable: 'Kikir is unavailable right now. Try again shortly.',
    storage_unavailable: "Images can't be saved right now. Try again later.",
  },
  tr: {
    unreachable: "Kikir'e ulaşılamıyor. Bağlantını kontrol edip tekrar dene.",
    invalid_input: 'Bunda bir yanlışlık var. Kontrol edip tekrar dene.',
    image_missing: 'Önce bir görsel seç.',
    image_type_unsupported: 'JPEG, PNG, GIF veya WebP türünde bir görsel seç.',
    image_heic: 'HEIC görseller desteklenmiyor. JPEG, PNG, GIF veya WebP seç.',
    image_corrupt: 'Bu görsel boş ya da bozuk. Başka bir tane seç.',
    image_sides_too_short:
      'Bu görsel çok küçük. Her kenarı en az {{minImageSide}} piksel olmalı.',
    image_sides_too_long:
      'Bu görsel çok büyük. Her kenarı en fazla {{maxImageSide}} piksel olabilir.',
    animation_too_long:
      'Bu animasyon çok uzun. En fazla {{maxAnimationFrames}} karelik, daha küçük bir tane seç.',
    unauthenticated: 'Oturumun kapandı. Devam etmek için yeniden giriş yap.',
    wrong_code: 'Kod yanlış ya da süresi dolmuş.',
    suspended: "Bu hesap, Koşullar'ı ihlal ettiği için askıya alındı.",
    deleting: 'Bu hesap siliniyor, bu yüzden giriş yapamazsın.',
    forbidden: 'Bunu yapmaya yetkin yok.',
    handle_required: 'Önce kullanıcı adını seç.',
    not_friends: 'Yalnızca takipleştiğin arkadaşlarına mesaj gönderebilirsin.',
    cannot_laugh: "Yalnızca sana gönderilen caps'lere gülebilirsin.",
    not_found: 'Bu içerik artık yok.',
    meme_unavailable: 'Bu caps artık yayında değil.',
    handle_taken: 'Bu kullanıcı adı alınmış. Başka bir tane dene.',
    id_conflict: 'Gönderilemedi. Tekrar dene.',
    swipe_not_latest: 'Yalnızca son kaydırmanı geri alabilirsin.',
    body_too_large: 'Bu, gönderilemeyecek kadar büyük.',
    image_too_large: 'Bu görsel çok büyük. Sınır {{maxUploadMegabytes}} MB.',
    rate_limited: 'Çok fazla denedin. {{waitMinutes}} dk sonra tekrar dene.',
    internal: 'Bir şeyler ters gitti. Tekrar dene.',
    unavailable: 'Kikir şu an hizmet veremiyor. Birazdan tekrar dene.',
    storage_unavailable:
      'Görseller şu an kaydedilemiyor. Daha sonra tekrar dene.',
  },
});
