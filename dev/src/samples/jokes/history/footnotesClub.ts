import {
  createAchievement,
  createBarChart,
  createChat,
  createComparison,
  createDefinition,
  createEscalation,
  createReaction,
} from '../../layouts';
import type { Community } from '../community';

export const FOOTNOTES_CLUB: Community = {
  name: 'footnotes_club',
  category: 'history',
  language: 'en',
  creatorNames: ['ibid_again', 'pottery_shard', 'primary_sauce'],
  layoutsByTitle: {
    'Early adopters': createChat(
      ['🔥', 'Cave neighbour'],
      'me invent fire',
      'What it for?',
      'mostly stand near and poke with stick',
      'This will be huge with dads.',
    ),
    'They were in the middle of lunch': createDefinition(
      'discover',
      'verb, of an explorer',
      'To get badly lost, ask the locals where you are, and then tell them.',
      '🧭',
    ),
    'Lost in translation': createComparison(
      ['The note', '🧅', '“Back in five minutes. Do not touch my onions.”'],
      [
        '4,000 years later',
        '🧐',
        '“A haunting hymn to the onion god, who will one day return.”',
      ],
    ),
    'The roads were very clear about it': createAchievement(
      '🛣️',
      'Rome again',
      'Try to drive a cart to literally anywhere else',
    ),
    'Nobody is going to check': createReaction(
      'A mapmaker in 1540, with half an ocean left to fill and a real talent for sea monsters',
      '🗺️🐙',
    ),
    'Patent pending': createBarChart(
      'Credit for the invention',
      ['Whoever made the wheel', 100],
      ['Whoever made the second wheel', 12],
      ['Whoever put a stick between them', 3],
    ),
    'We used to be a proper civilisation': createEscalation(
      ['🪶', '1810: My soul withers each hour that we are parted'],
      ['📮', '1910: Thinking of you fondly'],
      ['📟', '1999: miss u'],
      ['🦝', 'Today: (a raccoon video, no comment)'],
    ),
  },
};
