import {
  createAchievement,
  createBarChart,
  createChat,
  createDefinition,
  createHeadline,
  createReaction,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const TINY_VICTORIES: Community = {
  name: 'tiny_victories',
  category: 'wholesome',
  language: 'en',
  creatorNames: ['warm_socks', 'soup_delivery', 'small_good_thing'],
  layoutsByTitle: {
    'Fluent in Dad': createChat(
      ['👨', 'Dad'],
      'How’s the car running?',
      'I miss you too, Dad.',
      'Good. I’ll come and look at the tyres on Sunday.',
    ),
    'Said it once, in 2009': createBarChart(
      'Pears at Grandma’s house',
      ['Pears I said were “nice”', 3],
      ['Pears a person can eat', 12],
      ['Pears waiting for me, every visit', 100],
    ),
    'It was not on the way': createAchievement(
      '🚶',
      'Going that way anyway',
      'Walk 25 minutes in the wrong direction because your friend hadn’t finished the story',
    ),
    'More on this as it unfurls': createHeadline(
      'The Good News',
      'Plant everyone gave up on has new leaf',
      '🌱',
      'Owner has shown the photo to two colleagues and a bus driver.',
    ),
    'Would be seated on the floor again': createReview(
      'My niece’s restaurant',
      5,
      'Ordered soup, got a wooden block. Cost a million. Chef sat on my lap. Best meal of the year.',
      ['🧸', 'Regular customer'],
    ),
    'This is my whole personality now': createReaction(
      'A stranger said “nice jacket” in April, so the jacket and I will be seeing out the decade',
      '🥰🧥',
    ),
    'Usually arrives without a hello': createDefinition(
      'saw this, thought of you',
      'phrase',
      'You were not there, and I brought you along anyway.',
      '💌',
    ),
  },
};
