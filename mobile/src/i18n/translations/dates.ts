import { defineTranslations } from '../defineTranslations';

export const dates = defineTranslations({
  en: {
    now: 'now',
    minutes: '{{minuteCount}} min',
    today: 'Today',
    yesterday: 'Yesterday',
  },
  tr: {
    now: 'şimdi',
    minutes: '{{minuteCount}} dk',
    today: 'Bugün',
    yesterday: 'Dün',
  },
});
