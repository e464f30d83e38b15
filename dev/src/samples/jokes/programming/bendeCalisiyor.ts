import {
  createChat,
  createDefinition,
  createPreference,
  createReaction,
} from '../../layouts';
import type { Community } from '../community';

export const BENDE_CALISIYOR: Community = {
  name: 'bende_calisiyor',
  category: 'programming',
  language: 'tr',
  creatorNames: ['noktali_virgul', 'cuma_yayini', 'son_surum_2'],
  layoutsByTitle: {
    'Dört yıl bunun için okudum': createChat(
      ['👩‍🦱', 'Teyzem'],
      'Sen bilgisayar mühendisiydin değil mi?',
      'Evet teyze.',
      'Kombi E4 yazıyor.',
    ),
    'Test kapsamı: maşallah': createPreference(
      'Canlıya çıkmadan önce test yazmak',
      'Sunucuya nazar boncuğu takıp arkasından su dökmek',
    ),
    'Bütçesi de ufak': createDefinition(
      'ufak bir revize',
      'isim, müşteri dilinde',
      'Logo kalsın, geri kalanı yemek sipariş uygulaması olsun.',
      '🫠',
    ),
    'Usta haklı çıktı': createReaction(
      'Koda bakıp “bunu hangi usta yaptıysa mahvetmiş” dedim. Projede benden başka kimse yok',
      '🧑‍🔧💻',
    ),
  },
};
