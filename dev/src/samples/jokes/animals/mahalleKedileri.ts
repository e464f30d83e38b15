import {
  createChat,
  createHeadline,
  createPoster,
  createReview,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const MAHALLE_KEDILERI: Community = {
  name: 'mahalle_kedileri',
  category: 'animals',
  language: 'tr',
  creatorNames: ['tekir_muhtar', 'kaput_sakini', 'vapur_martisi'],
  layoutsByTitle: {
    'Dört evde dört ayrı isimle kayıtlı': createHeadline(
      'Mahallenin Sesi',
      'Günde dokuz öğün yiyen tekir: “Açım”',
      '🐈',
      'Kasap, bakkal ve üçüncü kat, onu yalnız kendilerinin beslediğini sanıyordu.',
    ),
    'Anlayışınız için teşekkürler': createSign(
      'Dükkân kapalı',
      'Yazar kasanın üstünde kedi uyuyor. Uyanınca açacağız.',
      '🐈💤',
    ),
    'Parmak da biraz tuzsuzdu': createReview(
      '8.15 vapuru',
      3,
      'Simit bayat, atışlar isabetsiz. İki kıta arası peşinizden uçuyoruz, insan bir de peynir atar.',
      ['🕊️', 'Martı, düzenli yolcu'],
    ),
    'Otobüsle gittim': createChat(
      ['🐱', 'Kaputtaki kedi'],
      'araba soğumuş. bir çalıştırıver',
      'İner misin, işe gideceğim.',
      'durak şurada abi',
    ),
    'Mahallenin en düzgün vatandaşı': createPoster(
      'Yeşili bekleyip karşıya geçti',
      '🐕',
      'kırmızıda geçen bana da ters ters baktı',
    ),
  },
};
