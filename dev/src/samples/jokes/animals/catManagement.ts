import {
  createAchievement,
  createChat,
  createChecklist,
  createHeadline,
  createPieChart,
  createPreference,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const CAT_MANAGEMENT: Community = {
  name: 'cat_management',
  category: 'animals',
  language: 'en',
  creatorNames: ['loaf_mode', 'gravity_tester', 'third_breakfast'],
  layoutsByTitle: {
    'Ate all of it while complaining': createReview(
      'The usual salmon',
      1,
      'My favourite for three years. Then they bought 48 tins. I have never seen this food in my life.',
      ['🐈', 'Cat, top contributor'],
    ),
    'Door policy': createChat(
      ['🐈', 'The cat'],
      'open the door. it’s an emergency',
      'It’s open. Are you going out?',
      'no. i just like to have options',
    ),
    'Based on a bed for two adults': createPieChart(
      'Who gets the bed',
      ['Me', 9],
      ['My partner', 11],
      ['A four-kilo cat, placed diagonally', 80],
    ),
    'Can’t do everything': createChecklist(
      'Cat’s agenda',
      'Scream at a closed door',
      'Supervise the shower',
      'Sprint, 3:40 am',
      'Notice the actual mouse',
    ),
    'Notes of old basil': createPreference(
      'Filtered water from a fountain that cost more than the kettle',
      'The saucer under the plant',
      ['😾', '😻'],
    ),
    'He is now sitting in it': createHeadline(
      'The Windowsill Times',
      'Suitcase seen on bed',
      '🙀',
      '“Nobody ran this past me,” says head of household, adding fur to every shirt.',
    ),
    'Cancel my afternoon': createAchievement(
      '🐈‍⬛',
      'The chosen one',
      'Lose all feeling in both legs rather than disturb someone who sleeps 16 hours a day',
    ),
  },
};
