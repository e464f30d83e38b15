import {
  createAchievement,
  createBarChart,
  createChat,
  createDefinition,
  createDialog,
  createEscalation,
  createHeadline,
  createPieChart,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const AILE_GRUBU: Community = {
  name: 'aile_grubu',
  category: 'classic',
  language: 'tr',
  creatorNames: ['terlik_menzili', 'ince_belli', 'misafir_havlusu'],
  layoutsByTitle: {
    'Ayakkabılar giyildi, asıl konu şimdi açıldı': createBarChart(
      'Misafirlikte geçen süre',
      ['Yemek', 18],
      ['Çay', 42],
      ['Kapı önünde vedalaşma', 100],
    ),
    'Dört dakikada 11 cevapsız arama': createChat(
      ['👩', 'Annem'],
      'Niye açmıyorsun? Dayın hastaneleri arıyor.',
      'Anne duştaydım, ne oldu?',
      'Hiç. Kavanozlarımı getir.',
    ),
    'İtiraz hakkınız bulunmamaktadır': createDialog(
      ['👵', 'Anneanne'],
      '“Doydum” talebiniz reddedildi. Gerekçe: süzülmüşsün.',
      ['Bir tabak daha', 'Ekmeksiz ye'],
    ),
    'Garson ikimizden de korkuyor': createAchievement(
      '💳',
      'Ölümü gör',
      'Lavaboya gidiyorum deyip hesabı öde, kasada eniştenle karşılaş',
    ),
    'Naylonum bile çıkarılmadı': createReview(
      'Bu ev',
      2,
      'On dokuz yıldır buradayım, ev halkıyla hâlâ tanışmadık. Bayramdan bayrama biri ucuma ilişiyor.',
      ['🛋️', 'Misafir odası koltuğu'],
    ),
    'Tıp dünyası şaşkın': createPieChart(
      'Anneme göre hastalık sebepleri',
      ['Virüs ve bakteriler', 2],
      ['Hep o telefon', 38],
      ['2011’de taşa çıplak ayakla basmam', 60],
    ),
    'Horlama sesi de gündem değerlendirmesiymiş': createHeadline(
      'Salon Postası',
      'Kanal değişti, baba uyandı',
      '📺',
      '“İzliyordum ben onu” diyen baba, ne izlediği sorusunu yanıtsız bıraktı.',
    ),
    'Saçım da ıslak': createDefinition(
      'yoldayım',
      'ünlem',
      'Havluyla yatağın kenarına oturdum, duvara bakıyorum ama niyetim ciddi.',
      '🧖',
    ),
    'Son durak da güzel yermiş': createEscalation(
      ['🚐', '“Müsait bir yerde” demeyi prova et'],
      ['😶', 'Çok kısık sesle söyle'],
      ['😰', 'Başkası insin diye dua et'],
      ['🏡', 'Yeni semtinde yeni bir hayat kur'],
    ),
  },
};
