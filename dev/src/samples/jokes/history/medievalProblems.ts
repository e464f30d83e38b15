import {
  createChat,
  createDialog,
  createHeadline,
  createPieChart,
  createPoster,
  createReview,
  createSign,
  createStarterPack,
} from '../../layouts';
import type { Community } from '../community';

export const MEDIEVAL_PROBLEMS: Community = {
  name: 'medieval_problems',
  category: 'history',
  language: 'en',
  creatorNames: ['moat_inspector', 'turnip_futures', 'margin_snail'],
  layoutsByTitle: {
    'Came back the next week, no choice': createReview(
      'Village doctor',
      3,
      'Went in with a headache: leeches. Sore foot: leeches. Complained about the leeches: you’ll never guess.',
      ['🧑‍🌾', 'Pale peasant'],
    ),
    'Illuminated from memory': createChat(
      ['📜', 'The abbot'],
      'Brother, you HAVE seen a lion before?',
      'Of course, Father.',
      'Why does it have eyebrows and my haircut?',
    ),
    'Your invasion is important to us': createSign(
      'Castle queue',
      'We are experiencing a high volume of sieges. You are army number four.',
      '🏰🐎',
    ),
    'Squire, bad news': createPoster(
      'Two hours to put on the armour',
      '🛡️',
      'should have gone before',
    ),
    'The singing is mostly for morale': createPieChart(
      'Life as a Viking',
      ['Glorious battle', 2],
      ['Braiding', 13],
      ['Rowing, looking at the same neck', 85],
    ),
    'Says it has no soul and gets hands wrong': createHeadline(
      'The Parchment Post',
      'Printing press just a fad, says monk',
      '📖',
      'His full response will be ready in eleven years. The first letter looks stunning.',
    ),
    'Like and pay tithe': createStarterPack(
      'Peasant influencer',
      ['🥣', 'What I eat in a day (gruel)'],
      ['🛖', 'Hovel tour'],
      ['🐐', 'Roommate reveal'],
      ['🧳', 'Travel diary: the next field'],
    ),
    'Attempts remaining: one cousin': createDialog(
      ['👑', 'New monarch'],
      'That name is already taken by 13 of your relatives.',
      ['Add XIV', 'Start a war'],
    ),
  },
};
