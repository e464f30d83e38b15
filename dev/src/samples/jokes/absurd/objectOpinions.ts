import {
  createChat,
  createDialog,
  createHeadline,
  createPoster,
  createReview,
  createSign,
  createVennDiagram,
} from '../../layouts';
import type { Community } from '../community';

export const OBJECT_OPINIONS: Community = {
  name: 'object_opinions',
  category: 'absurd',
  language: 'en',
  creatorNames: ['sentient_spoon', 'damp_oracle', 'unlicensed_goose'],
  layoutsByTitle: {
    'Thank you for your patience': createSign(
      'Notice',
      'The horizon is closed for repairs. Please gaze wistfully at the replacement bus.',
      '🚌',
    ),
    'He had been on his feet for years': createHeadline(
      'The Furniture Post',
      'Chair sits down',
      '🪑',
      '“Oh,” it said. “Oh, I see why you all do this.”',
    ),
    'Would not recommend to a friend': createReview(
      'The sea',
      2,
      'Far too much salt, served cold, and the ingredients keep touching my leg.',
      ['🥄', 'Soup critic'],
    ),
    'I had been meaning to cancel': createDialog(
      ['🦵', 'Subscription'],
      'Your free trial of knees has ended. You will now bend at a random location.',
      ['Renew', 'Surprise me'],
    ),
    'He sounds happy': createChat(
      ['🧦', 'Missing sock'],
      'Stop looking for me. I’m a puppet now.',
      'Your brother is alone in the drawer.',
      'I have EYES. I have a SHOW on FRIDAY.',
    ),
    'Never seen in the same room': createVennDiagram(
      'The moon',
      'A boiled egg',
      '🥚',
      'Has not replied to any of my letters',
    ),
    'Onboarding starts at dusk': createPoster(
      'Exaggerated on my application',
      '🌝',
      'now I’m in charge of the tides',
    ),
  },
};
