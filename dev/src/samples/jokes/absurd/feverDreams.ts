import {
  createAchievement,
  createAlignmentGrid,
  createEscalation,
  createPoster,
  createReaction,
  createReview,
  createStarterPack,
} from '../../layouts';
import type { Community } from '../community';

export const FEVER_DREAMS: Community = {
  name: 'fever_dreams',
  category: 'absurd',
  language: 'en',
  creatorNames: ['soup_wizard', 'moth_in_a_suit', 'lukewarm_prophet'],
  layoutsByTitle: {
    'Nobody check on me': createPoster(
      'Befriended one crow',
      '🐦‍⬛',
      'now I’m in some kind of pension scheme',
    ),
    'Think bigger': createEscalation(
      ['🥣', 'Eating soup'],
      ['🥤', 'Drinking soup'],
      ['🛁', 'Sitting in warm water with herbs'],
      ['🥕', 'Wait. Who added this carrot?'],
    ),
    'Would be cursed again': createReview(
      'The bog witch',
      4,
      'Turned me into a toad. No rent, no email, always moist. One star off because it wears off Monday.',
      ['🐸', 'Former accountant'],
    ),
    'We’ve come too far to say anything': createReaction(
      'When the new regional manager is clearly 400 moths in a suit, but sales are up',
      '🕴️💡',
    ),
    'Choose carefully': createAlignmentGrid(
      'Ways to leave a party',
      ['👋', 'Thank the host'],
      ['🪟', 'Window, with a rose in your teeth'],
      ['🧾', 'Invoice everyone'],
      ['🏠', 'Stay. It’s your house now'],
    ),
    'We’ve all been there': createStarterPack(
      'Swallowed by a whale',
      ['🕯️', 'One candle, somehow'],
      ['📶', 'Better signal than at home'],
      ['🧓', 'Man who was here first'],
      ['📦', 'Still missed the delivery'],
    ),
    'The prophecy was vague': createAchievement(
      '🥖',
      'The foretold',
      'Pull the baguette from the bag and become rightful king of the car park',
    ),
  },
};
