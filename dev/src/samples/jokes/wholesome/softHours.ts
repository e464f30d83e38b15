import {
  createChat,
  createChecklist,
  createDefinition,
  createDialog,
  createEscalation,
  createPieChart,
  createPreference,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const SOFT_HOURS: Community = {
  name: 'soft_hours',
  category: 'wholesome',
  language: 'en',
  creatorNames: ['blanket_fort', 'pocket_pebble', 'kettle_is_on'],
  layoutsByTitle: {
    'Same time next month': createPieChart(
      'Six hours with my best friend',
      ['New information', 5],
      ['Saying “right, I should go”', 30],
      ['The same story from school, still crying', 65],
    ),
    'Woke up in bed, somehow': createReview(
      'Pretending to sleep in the car',
      5,
      'Carried all the way upstairs. Driver knew the whole time. Driver has a bad back and said nothing.',
      ['🧒', 'Passenger, aged six'],
    ),
    'I said I wasn’t hungry': createDefinition(
      'love',
      'noun',
      'Hearing “I don’t want any chips” and ordering the large.',
      '🍟',
    ),
    'He has knitted it a small scarf': createChecklist(
      'Grandpa and the robot vacuum',
      'Call it a waste of money',
      'Name it Captain',
      'Leave it crumbs on purpose',
      'Admit anything',
    ),
    'No action is required': createDialog(
      ['💛', 'Friendship'],
      'You have not replied for three months. Nothing has changed.',
      ['Send a meme', 'Resume mid-story'],
    ),
    'Peer review': createChat(
      ['👩', 'Mum'],
      'I read your whole thesis!',
      'Mum, it’s 300 pages on concrete.',
      'My favourite part was your name',
    ),
    'Keeping it for ever': createPreference(
      'Expensive jewellery',
      'A rock, warm from a small pocket, “because it looked like you”',
      ['🙂', '🥹'],
    ),
    'Estimated reading time: the whole evening': createEscalation(
      ['📖', 'One bedtime story'],
      ['🐻', 'With the voices'],
      ['🧐', '“That’s not how the bear sounded yesterday”'],
      ['😴', 'Child tiptoes out: “He’s finally asleep”'],
    ),
  },
};
