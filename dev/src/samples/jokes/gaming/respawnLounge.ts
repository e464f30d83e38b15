import {
  createChat,
  createComparison,
  createDefinition,
  createHeadline,
  createPieChart,
  createPoster,
  createProgressAnimation,
  createReaction,
} from '../../layouts';
import type { Community } from '../community';

export const RESPAWN_LOUNGE: Community = {
  name: 'respawn_lounge',
  category: 'gaming',
  language: 'en',
  creatorNames: ['blame_the_lag', 'bronze_for_life', 'backlog_keeper'],
  layoutsByTitle: {
    'Independent inquiry concludes': createPieChart(
      'Why I lost',
      ['Lag', 30],
      ['My team', 25],
      ['The sun, the chair, a sleeve, how I was raised', 45],
    ),
    'Same time next week': createProgressAnimation(
      ['🎮', 'One free hour. Installing update…'],
      ['🙃', 'Not enough space. Need 3 more MB'],
    ),
    'He carried us for three seasons': createChat(
      ['🎧', 'Our squad leader'],
      'Hold the bridge. I’ve studied their rotations.',
      'Yes, sir. Where will you be?',
      'Bath time. Mum says now.',
    ),
    'Experts fear another sale': createHeadline(
      'The Backlog Bugle',
      'Owner of 412 games has nothing to play',
      '🕹️',
      'Stared at the list for an hour, then started the farm one again.',
    ),
    'What does this button… that was my only grenade': createReaction(
      'Loading a save from eight months ago, mid-boss, with no idea who I am or how to jump',
      '😶🐲',
    ),
    'I play to unwind': createComparison(
      ['Real dishes', '🍽️', 'Four plates. Impossible. Perhaps at the weekend.'],
      [
        'Dishwashing simulator',
        '🤩',
        'Sixty hours in. Just unlocked the good sponge.',
      ],
    ),
    'The carrots missed their quarterly target': createPoster(
      'It’s a cosy farming game',
      '🥕',
      'so why do I have three spreadsheets',
    ),
    'Dawn is also a kind of bedtime': createDefinition(
      'last game',
      'noun',
      'Can’t end on a loss. Can’t stop on a win. Scientists are still looking for a third result.',
      '🌅',
    ),
  },
};
