import {
  createChat,
  createComparison,
  createDialog,
  createHeadline,
  createReaction,
  createReview,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const ANCIENT_ADMIN: Community = {
  name: 'ancient_admin',
  category: 'history',
  language: 'en',
  creatorNames: ['clay_tablet', 'bronze_age_intern', 'scribe_on_break'],
  layoutsByTitle: {
    'Signed for by: Troy': createChat(
      ['📦', 'Ancient Parcel Service'],
      'Your horse has been left in a safe place.',
      'We didn’t order a horse. Did it just cough?',
      'no',
      'Great, bringing it in.',
    ),
    'Never even met the client': createReview(
      'Pyramid',
      2,
      'Twenty years to build. One bedroom. No windows. Owner only moved in after he died.',
      ['🐪', 'Local estate agent'],
    ),
    'Youth of today, 3200 BC': createHeadline(
      'The Daily Clay',
      'Writing is ruining the young, elders warn',
      '🧱',
      '“In my day we remembered how much barley there was,” says father.',
    ),
    'Ritual purposes': createReaction(
      'Watching from the afterlife as a museum labels my back scratcher “sceptre of a high priest”',
      '👻🏛️',
    ),
    'Scholars still debate its purpose': createSign(
      'Stone circle',
      'Roof coming soon. The builder has just popped out for a part. (2500 BC)',
      '🪨🚧',
    ),
    'Your swords may not be compatible': createDialog(
      ['⚒️', 'Age update'],
      'The Iron Age is ready to install. Your civilisation will collapse and restart.',
      ['Collapse now', 'Tonight'],
    ),
    'You don’t get to pick your legacy': createComparison(
      ['Great king', '👑', 'Conquered nine cities. Name lost for ever.'],
      ['Some dog', '🐕', 'Stepped on a wet brick. Has own room in the museum.'],
    ),
  },
};
