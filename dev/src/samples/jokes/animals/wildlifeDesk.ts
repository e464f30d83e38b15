import {
  createChat,
  createChecklist,
  createHeadline,
  createReaction,
  createReview,
  createSign,
  createStarterPack,
  createVennDiagram,
} from '../../layouts';
import type { Community } from '../community';

export const WILDLIFE_DESK: Community = {
  name: 'wildlife_desk',
  category: 'animals',
  language: 'en',
  creatorNames: ['bin_raccoon', 'pond_correspondent', 'pigeon_union'],
  layoutsByTitle: {
    'Chef came out in a dressing gown to shout': createReview(
      'The green bin, no. 14',
      5,
      'Bold, layered menu. The new lock was a delightful puzzle course. Will be bringing the children.',
      ['🦝', 'Food critic'],
    ),
    '“I meant to do that”': createHeadline(
      'The Hedgerow Herald',
      'Squirrel’s lost savings now a forest',
      '🐿️',
      'Wins environment award. Asks whether the award can be eaten or buried.',
    ),
    'Management accepts no liability and is a gull': createSign(
      'Beach rules',
      'You are not buying chips. You are briefly holding them.',
      '🕊️🍟',
    ),
    'Architecture is about restraint': createChecklist(
      'Pigeon builds a nest',
      'Find the worst possible ledge',
      'Place one stick',
      'Lay egg near the stick',
      'Second stick',
    ),
    'Only one of us is a protected species': createVennDiagram(
      'Pandas',
      'Me',
      '🐼',
      'Eat one thing, fall off furniture, would not last a day unsupervised',
    ),
    'Running a little late': createChat(
      ['🦥', 'Sloth'],
      'Leaving now! Save me some cake',
      'The party was last year.',
      'Oh good, so I’m early for this one',
    ),
    'Has never once been sorry': createStarterPack(
      'Park goose',
      ['🪿', 'Born furious'],
      ['🛣️', 'Owns the path'],
      ['🍞', 'Accepts gift, attacks giver'],
      ['📯', 'One opinion, very loud'],
    ),
    'He’s only going to take a look': createReaction(
      'A beaver, on the first night of his holiday, hearing the hotel tap drip',
      '🦫🚰',
    ),
  },
};
