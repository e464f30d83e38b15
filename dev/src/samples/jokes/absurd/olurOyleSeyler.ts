import {
  createAchievement,
  createChat,
  createChecklist,
  createComparison,
} from '../../layouts';
import type { Community } from '../community';

export const OLUR_OYLE_SEYLER: Community = {
  name: 'olur_oyle_seyler',
  category: 'absurd',
  language: 'tr',
  creatorNames: ['kolonya_bakani', 'ucan_terlik', 'telve_analisti'],
  layoutsByTitle: {
    'Telve yalan söylemez': createChat(
      ['☕', 'Kahve falı'],
      'Üç vakte kadar sana bir paket görünüyor.',
      'Evdeyim, bekliyorum!',
      'Gelmişler, evde bulamamışlar.',
    ),
    'Güven sorunlarımın kaynağı': createComparison(
      ['Kutuda yazan', '🍨', 'Antep fıstıklı dondurma, aile boyu.'],
      ['Kutudan çıkan', '🫘', 'Barbunya. Geçen yazdan. Hep barbunya.'],
    ),
    'Kepçe izlemek ciddi iştir': createChecklist(
      'Emeklinin mesaisi',
      'İnşaatın önünde yerini al',
      'Elleri arkada bağla',
      '“O temel tutmaz” de',
      'Ekmek alıp eve dön',
    ),
    'Bilim bunu açıklayamıyor': createAchievement(
      '🫖',
      'Harareti alır',
      'Kırk derece sıcakta, serinlemek için yedinci kaynar çayı iç',
    ),
  },
};
