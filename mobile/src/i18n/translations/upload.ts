import { defineTranslations } from '../defineTranslations';

export const upload = defineTranslations({
  en: {
    title: 'Upload',
    publicNotice:
      'Once approved, your meme is public and credited to @{{handle}}, even if your account is private.',
    chooseImage: 'Choose an image',
    changeImage: 'Change image',
    imageRule: 'JPEG, PNG, GIF or WebP, up to {{maxUploadMegabytes}}\u00a0MB',
    permissionDenied:
      "Kikir isn't allowed to open your photos. Allow access in your phone's settings, then try again.",
    openSystemSettings: 'Open phone settings',
    caption: 'Caption (optional)',
    captionInvalid:
      'A caption can have at most {{maxCaptionLength}} characters.',
    category: 'Category',
    categoryMissing: 'Choose a category first.',
    submit: 'Submit for review',
    uploading: 'Uploading',
    submitted: 'Sent for review',
    discardTitle: 'Discard this meme?',
    discardMessage: "Your image and caption won't be saved.",
    discard: 'Discard',
    leaveTitle: 'Still uploading',
    leaveMessage:
      "The upload carries on if you leave, but if it fails, you'll have to start again.",
    leave: 'Leave',
    detailsTitle: 'Your upload',
    statuses: {
      pending: 'Pending',
      live: 'Live',
      hidden: 'Hidden',
      rejected: 'Rejected',
    },
    statusHints: {
      pending: 'A moderator will check it before anyone else sees it.',
      live: "It's in other people's decks, credited to you.",
      hidden: "It was reported or taken down, so others can't see it.",
      rejected: "A moderator didn't approve it. Reason: {{reason}}.",
    },
  },
  tr: {
    title: 'Yükle',
    publicNotice:
      "Onaylanan caps'in, hesabın gizli olsa bile @{{handle}} adıyla herkese açık olur.",
    chooseImage: 'Görsel seç',
    changeImage: 'Görseli değiştir',
    imageRule:
      'JPEG, PNG, GIF veya WebP, en fazla {{maxUploadMegabytes}}\u00a0MB',
    permissionDenied:
      "Kikir'in fotoğraflarına erişim izni yok. Telefonunun ayarlarından izin verip tekrar dene.",
    openSystemSettings: 'Telefon ayarlarını aç',
    caption: 'Açıklama (isteğe bağlı)',
    captionInvalid: 'Açıklama en fazla {{maxCaptionLength}} karakter olabilir.',
    category: 'Kategori',
    categoryMissing: 'Önce bir kategori seç.',
    submit: 'İncelemeye gönder',
    uploading: 'Yükleniyor',
    submitted: 'İncelemeye gönderildi',
    discardTitle: 'Taslak silinsin mi?',
    discardMessage: 'Görselin ve açıklaman kaydedilmeyecek.',
    discard: 'Taslağı sil',
    leaveTitle: 'Yükleme sürüyor',
    leaveMessage:
      'Çıkarsan yükleme devam eder, ama başarısız olursa baştan başlaman gerekir.',
    leave: 'Çık',
    detailsTitle: 'Yüklediğin caps',
    statuses: {
      pending: 'Beklemede',
      live: 'Yayında',
      hidden: 'Gizlendi',
      rejected: 'Reddedildi',
    },
    statusHints: {
      pending: 'Başkaları görmeden önce bir moderatör inceleyecek.',
      live: 'Başkalarının destesinde senin adınla çıkıyor.',
      hidden: 'Şikâyet edildiği ya da kaldırıldığı için başkaları göremiyor.',
      rejected: 'Moderatör onaylamadı. Neden: {{reason}}.',
    },
  },
});
