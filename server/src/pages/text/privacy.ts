import type { Language } from '@kikir/common';
import type { LegalDocument } from '../legalPage';

const en: LegalDocument = {
  introduction:
    'Kikir keeps what it needs to learn your humour and deliver your messages. It shows no ads, sells no data, and never asks for your location or contacts.',
  sections: [
    {
      heading: 'What we keep, and why',
      blocks: [
        [
          'Your e-mail address, to send you sign-in codes.',
          'Your handle, display name, language and privacy setting, to show your profile.',
          'Your time zone, to count your streak and send Kikir’s picks in the daytime.',
          'Your categories, swipes and laughs, to choose memes for you and for people with similar taste, and to work out your streak, level and meme soulmate.',
          'Your follows, messages, reactions and what you have read, to run your mailbox.',
          'The images that you choose to upload, and their captions. We remove an image’s location and camera details before storing it.',
          'Your blocks, mutes and reports, and moderators’ decisions, to keep Kikir safe.',
          'A notification token, if your app registers one, to send you notifications.',
          'A hash of your IP address and of your e-mail address when you ask for or enter a code, to limit abuse.',
          'A log of each request’s time, route and result, to find faults. A route can hold the ID of an account, meme or message, but never what you wrote.',
        ],
      ],
    },
    {
      heading: 'Who can see it',
      blocks: [
        [
          'Other users see your handle, display name, level and whether your account is private. They never see your e-mail address, category weights or individual swipes.',
          'A friend whose meme soulmate you are sees how often the two of you agree.',
          'The other person in a chat sees your messages, reactions and laughs there.',
          'Approved uploads are public and carry your handle, even if your account is private.',
          'Moderators see uploads and whatever is reported. When a message is reported, they see that message alone, not the chat around it.',
        ],
      ],
    },
    {
      heading: 'Other companies',
      blocks: [
        'When the app crashes or hits an error, it sends a report to Firebase Crashlytics, a Google service. The report holds the error, your phone’s model and system version, the app’s version and an installation ID. Crashlytics also counts app sessions. We add neither your address nor your handle to these.',
        'Our mail provider handles your address to deliver codes, and our hosting provider runs our servers. Memes from Lemmy and Bluesky are served from our own server, so those networks learn nothing about you unless you open an original post. Beyond this, we disclose data only where the law requires it.',
      ],
    },
    {
      heading: 'How it is protected',
      blocks: [
        'Everything between the app and our server is encrypted in transit. Messages are not end-to-end encrypted. Your phone holds your session in its secure storage, and a copy of recent memes and chats for use offline.',
      ],
    },
    {
      heading: 'How long we keep it',
      blocks: [
        'We keep your data for as long as you have an account. A sign-in code expires after 10 minutes, the hashes that limit abuse after a day at most, and a session after 90 days without use. Expired ones are removed within a day.',
        'When you delete your account, in Settings or through the link at the bottom of this page, it closes at once. Your profile, address, messages, swipes and uploads are erased, usually within a day and always within 30 days. We keep only the date of the request and the account’s random ID. Messages that others wrote to you stay in their mailboxes, without your name.',
      ],
    },
    {
      heading: 'Your choices',
      blocks: [
        'In Settings you can make your account private, change your language and categories, and delete your account. You can also ask us for a copy of your data, to correct it or to stop using it, and you can complain to your data protection authority. Kikir is not meant for children under 13.',
      ],
    },
  ],
  contactPrompt: 'For anything about your data, write to',
};

const tr: LegalDocument = {
  introduction:
    'Kikir, mizah zevkini öğrenmek ve mesajlarını iletmek için gerekenleri saklar. Reklam göstermez, veri satmaz, konumunu ya da rehberini istemez.',
  sections: [
    {
      heading: 'Neleri, neden saklıyoruz?',
      blocks: [
        [
          'Giriş kodu göndermek için e-posta adresini.',
          'Profilini göstermek için kullanıcı adını, görünen adını, dilini ve gizlilik ayarını.',
          'Serini hesaplamak ve Kikir’in seçtiklerini gündüz göndermek için saat dilimini.',
          'Sana ve zevki sana benzeyenlere içerik seçmek; serini, seviyeni ve ruh ikizini belirlemek için kategorilerini, kaydırmalarını ve kahkahalarını.',
          'Mesajlaşabilmen için takiplerini, mesajlarını, tepkilerini ve neleri okuduğunu.',
          'Yüklemeyi seçtiğin görselleri ve açıklamalarını. Görseldeki konum ve kamera bilgilerini kaydetmeden önce sileriz.',
          'Kikir’i güvenli tutmak için engellediklerini, sessize aldıklarını, şikâyetlerini ve moderatör kararlarını.',
          'Bildirim göndermek için, uygulaman kaydettiyse bildirim anahtarını.',
          'Kötüye kullanımı sınırlamak için, kod istediğinde ya da girdiğinde IP ve e-posta adresinin özet (hash) değerini.',
          'Hataları bulmak için her isteğin zamanını, yolunu ve sonucunu. Bu yolda bir hesabın, içeriğin ya da mesajın kimliği bulunabilir; yazdıkların asla bulunmaz.',
        ],
      ],
    },
    {
      heading: 'Kim, neyi görebilir?',
      blocks: [
        [
          'Diğer kullanıcılar kullanıcı adını, görünen adını, seviyeni ve hesabının gizli olup olmadığını görür. E-posta adresini, kategori ağırlıklarını ve tek tek kaydırmalarını göremezler.',
          'Ruh ikizi olduğun arkadaşın, beğenilerinizin ne oranda örtüştüğünü görür.',
          'Sohbet ettiğin kişi, o sohbetteki mesajlarını, tepkilerini ve kahkahalarını görür.',
          'Onaylanan yüklemelerin, hesabın gizli olsa bile kullanıcı adınla birlikte herkese açıktır.',
          'Moderatörler yüklemeleri ve şikâyet edilenleri görür. Bir mesaj şikâyet edildiğinde sohbetin tamamını değil, yalnızca o mesajı görürler.',
        ],
      ],
    },
    {
      heading: 'Diğer şirketler',
      blocks: [
        'Uygulama çöktüğünde ya da bir hatayla karşılaştığında, Google’ın Firebase Crashlytics hizmetine rapor gönderir. Raporda hata, telefonunun modeli ve sistem sürümü, uygulama sürümü ve bir kurulum kimliği yer alır. Crashlytics uygulama oturumlarını da sayar. Bunlara e-posta adresini ya da kullanıcı adını eklemeyiz.',
        'E-posta sağlayıcımız kodları iletmek için adresini işler; sunucularımızı da barındırma sağlayıcımız çalıştırır. Lemmy ve Bluesky içerikleri kendi sunucumuzdan gelir; asıl gönderiyi açmadığın sürece bu ağlar senin hakkında hiçbir şey öğrenmez. Bunların dışında verilerini yalnızca yasal zorunluluk hâlinde paylaşırız.',
      ],
    },
    {
      heading: 'Nasıl koruyoruz?',
      blocks: [
        'Uygulama ile sunucumuz arasındaki tüm veriler aktarım sırasında şifrelenir. Mesajlar uçtan uca şifreli değildir. Telefonun, oturumunu güvenli depolama alanında tutar; çevrimdışı kullanım için son içeriklerin ve sohbetlerin bir kopyasını da saklar.',
      ],
    },
    {
      heading: 'Ne kadar süre saklıyoruz?',
      blocks: [
        'Verilerini hesabın var olduğu sürece saklarız. Giriş kodları 10 dakika, kötüye kullanımı sınırlayan özet değerleri en fazla bir gün, kullanılmayan oturumlar 90 gün sonra geçersiz olur. Süresi dolanlar bir gün içinde silinir.',
        'Hesabını Ayarlar’dan ya da bu sayfanın altındaki bağlantıdan sildiğinde hesabın hemen kapanır. Profilin, adresin, mesajların, kaydırmaların ve yüklediklerin genellikle bir gün, en geç 30 gün içinde silinir. Yalnızca talebin tarihini ve hesabın rastgele kimliğini saklarız. Başkalarının sana yazdığı mesajlar, adın olmadan kendi sohbetlerinde kalır.',
      ],
    },
    {
      heading: 'Hakların',
      blocks: [
        'Ayarlar’dan hesabını gizli yapabilir, dilini ve kategorilerini değiştirebilir, hesabını silebilirsin. Ayrıca bizden verilerinin bir kopyasını, düzeltilmesini ya da artık işlenmemesini isteyebilir; ülkendeki veri koruma kurumuna başvurabilirsin. Kikir, 13 yaşından küçükler için değildir.',
      ],
    },
  ],
  contactPrompt: 'Verilerinle ilgili her konu için:',
};

export const PRIVACY_POLICY: Record<Language, LegalDocument> = { en, tr };
