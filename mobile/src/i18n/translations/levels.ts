import type { Level } from '@kikir/common';
import { defineTranslations } from '../defineTranslations';

export const levels = defineTranslations<Record<`${Level}`, string>>({
  en: {
    0: 'Meme rookie',
    1: 'Chuckle dealer',
    2: 'Giggle pro',
    3: 'Laugh lord',
    4: 'Meme master',
    5: 'Internet legend',
  },
  tr: {
    0: 'Caps çaylağı',
    1: 'Kıkırtı tüccarı',
    2: 'Kikirdeme uzmanı',
    3: 'Kahkaha ağası',
    4: 'Caps üstadı',
    5: 'İnternet efsanesi',
  },
});
