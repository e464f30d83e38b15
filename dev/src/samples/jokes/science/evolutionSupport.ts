import {
  createAchievement,
  createChat,
  createChecklist,
  createComparison,
  createEscalation,
  createHeadline,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const EVOLUTION_SUPPORT: Community = {
  name: 'evolution_support',
  category: 'science',
  language: 'en',
  creatorNames: ['vestigial_tail', 'spare_appendix', 'moth_with_a_plan'],
  layoutsByTitle: {
    'Ticket closed: works as designed': createChat(
      ['🧬', 'Evolution support'],
      'How can I help?',
      'The food tube and the air tube share an entrance.',
      'Did you live long enough to contact us?',
    ),
    'Threat assessment': createComparison(
      [
        'An actual virus',
        '🦠',
        'Immune system will look into it within five working days.',
      ],
      [
        'One birch tree',
        '🌳',
        'FLOOD THE FACE. SEAL THE NOSE. THIS IS NOT A DRILL.',
      ],
    ),
    'It’s not you, it’s my outer shell': createReview(
      'Speed dating',
      1,
      'Met 117 elements. Felt nothing. Sodium cried and left with chlorine.',
      ['🎈', 'Helium, happily single'],
    ),
    'Sorry, was that an extinction?': createAchievement(
      '🐊',
      'No notes',
      'Skip 80 million years of updates and remain the main problem in the river',
    ),
    'Residents urged to stroll for their lives': createHeadline(
      'Geology Tonight',
      'Continents in head-on collision',
      '🏔️',
      'Witnesses say one was doing nearly five centimetres a year.',
    ),
    'Peer-reviewed excuses': createEscalation(
      ['🛋️', 'I am lying down'],
      ['🔋', 'I am conserving energy'],
      ['⚛️', 'I am in my ground state'],
      ['🌌', 'I am personally delaying the heat death of the universe'],
    ),
    'Still a bit tired, honestly': createChecklist(
      'Tardigrade’s week',
      'Get boiled',
      'Get frozen',
      'Survive the vacuum of space',
      'Make a fuss about it',
    ),
  },
};
