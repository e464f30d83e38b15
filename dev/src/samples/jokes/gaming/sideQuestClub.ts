import {
  createAchievement,
  createChat,
  createComparison,
  createDialog,
  createPieChart,
  createPreference,
  createReaction,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const SIDE_QUEST_CLUB: Community = {
  name: 'side_quest_club',
  category: 'gaming',
  language: 'en',
  creatorNames: ['potion_hoarder', 'npc_number_four', 'over_encumbered'],
  layoutsByTitle: {
    'He said it was urgent, 90 hours ago': createReaction(
      'The villain, waiting on his tower while I become regional fishing champion',
      '🦹🎣',
    ),
    'There might be a harder boss after the credits': createAchievement(
      '🧪',
      'Just in case',
      'Save the world on 1 health with 214 potions in your bag',
    ),
    'Level 99': createComparison(
      ['Me against a god', '⚔️', 'Done in four minutes. Took his hat.'],
      ['Me against a low fence', '🚧', 'I must find another way round.'],
    ),
    'Local economy': createChat(
      ['🧔', 'Village shopkeeper'],
      'You saved my daughter! How can I ever repay you?',
      'Could I have that apple?',
      '40 gold.',
    ),
    'It has a little cape': createPreference(
      'Legendary armour, +900 defence, slightly wrong green',
      'Dying instantly in a matching outfit',
    ),
    'The eleven anvils were fine': createDialog(
      ['🌼', 'Inventory'],
      'You picked a daisy and can no longer walk.',
      ['Drop daisy', 'Eat 31 cheeses'],
    ),
    'Worth the three hours': createPieChart(
      'Where I see the face I designed',
      ['The character creator', 6],
      ['Nowhere. Found a helmet in the first cave', 94],
    ),
    'Must have been a hero': createReview(
      'The chosen one',
      1,
      'Walked into my home, broke every pot, took my savings and sold me my own spoon.',
      ['👵', 'Villager'],
    ),
  },
};
