import {
  createAchievement,
  createChat,
  createComparison,
  createHeadline,
  createPoster,
  createReview,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const PROD_IS_DOWN: Community = {
  name: 'prod_is_down',
  category: 'programming',
  language: 'en',
  creatorNames: ['pager_at_dawn', 'five_eights', 'stale_cache'],
  layoutsByTitle: {
    'The status page runs on the same server': createSign(
      'All systems normal',
      'A small number of users (all of them) may see slightly elevated fire.',
      '🔥🙂',
    ),
    'Do not close the lid': createHeadline(
      'The Postmortem',
      'Entire bank found to run on former intern’s laptop',
      '💻',
      'A note reading “pls don’t unplug” has been promoted to head of infrastructure.',
    ),
    'Good news about the disk space': createChat(
      ['🐣', 'New developer'],
      'quick one, is 4,812,006 a lot of rows',
      'Selected or affected?',
      'how do we feel about backups, as a team',
    ),
    'Restores are a paid add-on': createReview(
      'Our nightly backup',
      5,
      'Ran for six years without one failure. Very fast. Always zero bytes.',
      ['🫡', 'Former administrator'],
    ),
    'The reminder went to someone who left': createAchievement(
      '📜',
      'Annual tradition',
      'Be astonished by a certificate that expired on the exact date written on it',
    ),
    'Ready to scale': createComparison(
      [
        'Our architecture',
        '🏗️',
        '31 services in three regions with automatic failover.',
      ],
      ['Our traffic', '👩', 'My mum, who says it looks very nice.'],
    ),
    'Self-healing infrastructure': createPoster(
      'Fixed the memory leak',
      '🧠',
      'by crashing before it matters',
    ),
  },
};
