import {
  createAchievement,
  createBarChart,
  createChat,
  createComparison,
  createHeadline,
  createPoster,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const DOG_DISPATCH: Community = {
  name: 'dog_dispatch',
  category: 'animals',
  language: 'en',
  creatorNames: ['good_boy_gazette', 'stick_inspector', 'zoomies_at_nine'],
  layoutsByTitle: {
    'Undefeated in 1,400 encounters': createHeadline(
      'The Daily Bark',
      'Postman flees again',
      '🐕',
      'Family, saved from certain death for the sixth time this week, says “shush”.',
    ),
    'Fell for it again': createReview(
      '“The park”',
      1,
      'Wrong route. No grass. A man in a white coat took my temperature in a way I won’t discuss.',
      ['🐶', 'Dog, betrayed'],
    ),
    'The vet says his ears are fine': createBarChart(
      'What my dog can hear',
      ['“Come here”, from 2 metres', 3],
      ['“Drop it”, from 1 metre', 5],
      ['Me, thinking about cheese', 100],
    ),
    'Know the difference': createComparison(
      ['Bath', '🛁', 'Water. Lethal. How could you. I trusted you.'],
      [
        'Freezing swamp',
        '🐕',
        'A spa. A homecoming. I shall put my whole face in.',
      ],
    ),
    'He is cooperating with the inquiry': createChat(
      ['🐶', 'The dog'],
      'before you come home. i love you',
      'What did you do?',
      'the cushion exploded. i was lucky to survive',
    ),
    'The problem must be speed': createAchievement(
      '🪵',
      'Applied geometry',
      'Bring a two-metre stick to a one-metre gate, four times',
    ),
    'Thought you were gone for ever': createPoster(
      'You took out the bins',
      '🐶',
      'and I have prepared a welcome home parade',
    ),
  },
};
