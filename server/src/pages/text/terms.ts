import type { Language } from '@kikir/common';
import type { LegalDocument } from '../legalPage';

const en: LegalDocument = {
  introduction:
    'Kikir is for finding memes that make you laugh and sharing them with friends. By creating an account, you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      blocks: [
        'You must be at least 13, or older if the law where you live requires it. You are responsible for what your account does, so keep your sign-in codes to yourself.',
      ],
    },
    {
      heading: 'What is not allowed',
      blocks: [
        'We have no tolerance for objectionable content or abusive users. In memes, captions, messages and names, these are forbidden:',
        [
          'Harassment, bullying, threats and hate speech',
          'Sexual content and graphic violence',
          'Encouraging self-harm, terrorism or any other crime',
          'Sharing someone’s private information, or pretending to be them',
          'Spam, scams, and using bots or fake accounts to collect laughs',
          'Work that you have no right to share',
        ],
      ],
    },
    {
      heading: 'Child safety standards',
      blocks: [
        'Kikir prohibits child sexual abuse and exploitation (CSAE) in every form. That includes child sexual abuse material (CSAM), whether real, drawn or generated, as well as sexualising, grooming, extorting or trafficking a child.',
        'When we learn of it, we take the content down, suspend the account and report it to the authorities as the law requires. If you see it, report it in the app and write to the address below, which is also our child safety contact. If a child is in immediate danger, call your local emergency number first.',
      ],
    },
    {
      heading: 'Reports and moderation',
      blocks: [
        'You can report a meme, a message or a user in the app, and block a user at any time. Moderators review every upload before it appears, and every report. We may hide content and suspend accounts that break these terms. If you think we got it wrong, write to us.',
      ],
    },
    {
      heading: 'Your uploads',
      blocks: [
        'What you upload stays yours. You allow us to store it, resize it and show it in Kikir, and other users to share it, until you delete your account. An approved upload is public and credited to your handle, even if your account is private.',
      ],
    },
    {
      heading: 'Memes from other communities',
      blocks: [
        'Kikir shows public posts from Lemmy and Bluesky, with their creator’s name and a link to the original. They belong to their owners. If one is yours and you want it removed, send us its link.',
      ],
    },
    {
      heading: 'The service',
      blocks: [
        'Kikir is free and provided as it is: it may change, or be unavailable at times. Any change to these terms appears on this page. You can delete your account whenever you like, and nothing here limits your legal rights.',
      ],
    },
  ],
  contactPrompt:
    'For questions, appeals, removal requests and child safety concerns, write to',
};

const tr: LegalDocument = {
  introduction:
    'Kikir, seni güldüren caps’leri bulman ve arkadaşlarınla paylaşman için var. Hesap oluşturduğunda bu koşulları kabul etmiş olursun.',
  sections: [
    {
      heading: 'Hesabın',
      blocks: [
        'En az 13 yaşında olmalısın; yaşadığın yerde yasal sınır daha yüksekse o sınır geçerlidir. Hesabından yapılanlardan sen sorumlusun, bu yüzden giriş kodlarını kimseyle paylaşma.',
      ],
    },
    {
      heading: 'Neler yasak?',
      blocks: [
        'Sakıncalı içeriğe ve başkalarına kötü davranan kullanıcılara hoşgörü göstermiyoruz. Görsellerde, açıklamalarda, mesajlarda ve adlarda şunlar yasaktır:',
        [
          'Taciz, zorbalık, tehdit ve nefret söylemi',
          'Cinsel içerik ve açık şiddet görüntüleri',
          'Kendine zarar vermeyi, terörü ya da başka bir suçu özendirmek',
          'Birinin özel bilgilerini paylaşmak veya onun kimliğine bürünmek',
          'Spam, dolandırıcılık ve bot ya da sahte hesaplarla kahkaha toplamak',
          'Paylaşma hakkın olmayan eserler',
        ],
      ],
    },
    {
      heading: 'Çocuk güvenliği standartları',
      blocks: [
        'Kikir’de çocukların cinsel istismarı ve sömürüsünün (CSAE) her türü yasaktır. Gerçek, çizim ya da yapay üretim olsun, çocuk cinsel istismarı materyali (CSAM) de; çocukları cinselleştirmek, istismar amacıyla kandırmak, onlara şantaj yapmak ve çocuk ticareti de bu yasağın kapsamındadır.',
        'Böyle bir durumu öğrendiğimizde içeriği yayından kaldırır, hesabı askıya alır ve yasaların gerektirdiği şekilde yetkili makamlara bildiririz. Karşılaşırsan uygulamadan bildir ve çocuk güvenliği için de başvuru adresimiz olan aşağıdaki adrese yaz. Bir çocuk tehlikedeyse önce acil çağrı numarasını (Türkiye’de 112) ara.',
      ],
    },
    {
      heading: 'Şikâyetler ve moderasyon',
      blocks: [
        'Uygulamada bir içeriği, mesajı ya da kullanıcıyı şikâyet edebilir, bir kullanıcıyı istediğin an engelleyebilirsin. Moderatörler her şikâyeti ve yayımlanmadan önce her yüklemeyi inceler. Bu koşullara aykırı içerikleri gizleyebilir, hesapları askıya alabiliriz. Yanlış karar verdiğimizi düşünüyorsan bize yaz.',
      ],
    },
    {
      heading: 'Yüklediklerin',
      blocks: [
        'Yüklediklerin senin olmaya devam eder. Hesabını silene kadar bunları saklamamıza, yeniden boyutlandırmamıza, Kikir’de göstermemize ve diğer kullanıcıların paylaşmasına izin vermiş olursun. Onaylanan bir yükleme, hesabın gizli olsa bile kullanıcı adınla birlikte herkese görünür.',
      ],
    },
    {
      heading: 'Başka topluluklardan gelen içerikler',
      blocks: [
        'Kikir, Lemmy ve Bluesky’daki herkese açık gönderileri, paylaşanın adı ve asıl gönderinin bağlantısıyla gösterir. Bu içerikler sahiplerine aittir. Sana ait bir içeriğin kaldırılmasını istersen bağlantısını bize gönder.',
      ],
    },
    {
      heading: 'Hizmet',
      blocks: [
        'Kikir ücretsizdir ve olduğu gibi sunulur; değişebilir veya zaman zaman kesintiye uğrayabilir. Koşullardaki her değişiklik bu sayfada yayımlanır. Hesabını dilediğin zaman silebilirsin. Buradaki hiçbir madde yasal haklarını kısıtlamaz.',
      ],
    },
  ],
  contactPrompt:
    'Sorular, itirazlar, kaldırma talepleri ve çocuk güvenliği bildirimleri için:',
};

export const TERMS: Record<Language, LegalDocument> = { en, tr };
