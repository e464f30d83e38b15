import type { Category } from '@kikir/common';
import { defineTranslations } from '../defineTranslations';

export const categories = defineTranslations<Record<Category, string>>({
  en: {
    classic: 'Classic',
    science: 'Science',
    programming: 'Programming',
    history: 'History',
    comics: 'Comics',
    animals: 'Animals',
    gaming: 'Gaming',
    film_tv: 'Film & TV',
    wholesome: 'Wholesome',
    absurd: 'Absurd',
  },
  tr: {
    classic: 'Klasik',
    science: 'Bilim',
    programming: 'Yazılım',
    history: 'Tarih',
    comics: 'Karikatür',
    animals: 'Hayvanlar',
    gaming: 'Oyun',
    film_tv: 'Dizi ve film',
    wholesome: 'İç ısıtan',
    absurd: 'Absürt',
  },
});
