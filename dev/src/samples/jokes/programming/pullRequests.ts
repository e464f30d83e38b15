import {
  createAlignmentGrid,
  createChat,
  createChecklist,
  createDefinition,
  createReaction,
  createReview,
  createStarterPack,
} from '../../layouts';
import type { Community } from '../community';

export const PULL_REQUESTS: Community = {
  name: 'pull_requests',
  category: 'programming',
  language: 'en',
  creatorNames: ['nit_picker', 'rubber_duck_esq', 'merge_conflicted'],
  layoutsByTitle: {
    'Never credited in the commit': createReview(
      'Pair programming',
      2,
      'He talks for ten minutes, shouts “oh, I’m an idiot” and leaves. I have never been asked about my day.',
      ['🦆', 'Rubber duck, staff engineer'],
    ),
    'All green': createAlignmentGrid(
      'The failing test',
      ['🛠️', 'Fixes the code'],
      ['🎰', 'Reruns it until it passes'],
      ['📝', 'Changes the expected value'],
      ['🕰️', 'Sets the clock to when it last passed'],
    ),
    'Launching soon, since 2021': createChecklist(
      'My side project',
      'Buy the domain',
      'Design the logo',
      'Migrate frameworks twice',
      'Decide what it does',
    ),
    'We are family now': createReaction(
      'The only other person who ever had my error, in a forum in 2013, also got no reply',
      '🫂🕯️',
    ),
    Agile: createChat(
      ['📋', 'Product manager'],
      'Rough guess? I won’t hold you to it.',
      'Maybe March, if nothing goes wrong?',
      'Perfect, the billboards say February.',
    ),
    '412 files changed': createStarterPack(
      '“Tiny refactor”',
      ['🧵', 'Pulled one thread'],
      ['🌅', 'Is that the sun?'],
      ['🌿', 'Branch: cleanup-final-3'],
      ['🗑️', 'Quietly closed in June'],
    ),
    'Compare “blocking”, which is friendlier': createDefinition(
      'nit',
      'noun, in a code review',
      'A tiny, entirely optional suggestion that I will remember for the rest of our lives.',
      '🧐',
    ),
  },
};
