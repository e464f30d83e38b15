import {
  createAchievement,
  createAlignmentGrid,
  createBarChart,
  createChecklist,
  createDialog,
  createPreference,
  createProgressAnimation,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const BARELY_ADULTING: Community = {
  name: 'barely_adulting',
  category: 'classic',
  language: 'en',
  creatorNames: ['laundry_chair', 'snooze_veteran', 'bag_of_bags'],
  layoutsByTitle: {
    'The towels are on their fourth lap': createPreference(
      'Taking the laundry out of the machine',
      'Washing it again to buy myself 90 minutes',
    ),
    'Will be replaced by an identical bag on Monday': createReview(
      'This household',
      1,
      'Was told I’d be part of a whole new lifestyle. Spent 19 days behind the cheese.',
      ['🥬', 'Spinach, verified purchase'],
    ),
    'It really is a very good box': createAchievement(
      '📦',
      'Legacy storage',
      'Keep the box for six years longer than the thing that came in it',
    ),
    'The oven has never looked better': createBarChart(
      'What gets my home cleaned',
      ['A weekly routine', 6],
      ['Self-respect', 11],
      ['Guests in 20 minutes', 68],
      ['A tax form I should be doing', 100],
    ),
    'And I was using the good pillow': createDialog(
      ['🦴', 'Body, version 34'],
      'Your neck is unavailable until Thursday. Cause: slept.',
      ['Turn whole torso', 'Tell everyone'],
    ),
    'Day four of the soak': createAlignmentGrid(
      'The dirty pan',
      ['🧽', 'Washes it before eating'],
      ['🥄', 'Eats from it, saves a plate'],
      ['🛁', '“It’s soaking”'],
      ['🔥', 'Hides it in the oven, moves house'],
    ),
    'So close': createProgressAnimation(
      ['😴', 'Falling asleep…'],
      ['😳', 'In 2014 you told the dentist “love you, bye”'],
    ),
    'Can’t start anything, I have a thing at three': createChecklist(
      'Day with a 3 pm appointment',
      '8:00 Get ready',
      '8:30 Sit near the door',
      '11:00 Check the route again',
      '3:00 Arrive on time',
    ),
  },
};
