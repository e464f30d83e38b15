import {
  createAchievement,
  createAlignmentGrid,
  createBarChart,
  createComparison,
  createEscalation,
  createReview,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const TABLE_FLIPPERS: Community = {
  name: 'table_flippers',
  category: 'gaming',
  language: 'en',
  creatorNames: ['natural_one', 'rules_lawyer', 'sheep_for_wood'],
  layoutsByTitle: {
    'The true final boss': createBarChart(
      'Difficulty of the campaign',
      ['Goblin ambush', 10],
      ['Ancient dragon', 34],
      ['Five adults, one free Thursday', 100],
    ),
    'It’s really simple once you start': createEscalation(
      ['😀', '“It takes five minutes to learn”'],
      ['🙂', '“Ignore the purple cubes for now”'],
      ['😵‍💫', '“That’s only in the second winter”'],
      ['💀', '“Oh, I forgot to say: I win”'],
    ),
    'He has a tragic past now': createComparison(
      ['Forty pages of lore', '🏰', 'The players walked past it.'],
      [
        'Goblin I made up in a panic',
        '👺',
        'Adopted. Named Soup. They would die for him.',
      ],
    ),
    'Let it think about what it did': createSign(
      'Dice jail',
      'Rolled three ones in a row. The others have been made to watch.',
      '🎲⛓️',
    ),
    'Twelve years of marriage': createReview(
      'Cooperative board game',
      2,
      'Lovely evening watching my husband play all four of our turns.',
      ['♟️', 'Player two, allegedly'],
    ),
    'It was unlocked': createAchievement(
      '🚪',
      'Tactical genius',
      'Spend 90 minutes and two spells on an ordinary door',
    ),
    'Family night is cancelled': createAlignmentGrid(
      'Being the banker',
      ['🧮', 'Counts it out twice'],
      ['💸', 'Secret loans to the youngest'],
      ['📖', 'Produces the rule book'],
      ['👵', 'Grandma. Check her sleeves'],
    ),
  },
};
