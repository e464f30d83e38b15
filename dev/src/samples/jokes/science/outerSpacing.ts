import {
  createBarChart,
  createChat,
  createDialog,
  createHeadline,
  createPoster,
  createReaction,
  createReview,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const OUTER_SPACING: Community = {
  name: 'outer_spacing',
  category: 'science',
  language: 'en',
  creatorNames: ['heat_death', 'dwarf_planet_union', 'red_shifted'],
  layoutsByTitle: {
    'Cannot leave, so writing this instead': createReview(
      'Black hole',
      2,
      'Popped in for five minutes and missed my next 4,000 birthdays. Am much taller, though.',
      ['🧑‍🚀', 'Verified visitor'],
    ),
    'Sent 2.5 million years ago': createChat(
      ['🌌', 'Andromeda'],
      'omw, don’t move',
      'How long will you be?',
      '4 billion years. do you need anything',
      'Not milk.',
    ),
    'Cosmologists have no comment': createPoster(
      'The universe keeps expanding',
      '🪐',
      'and there is still nowhere to park',
    ),
    'First contact': createHeadline(
      'The Galactic Observer',
      'Aliens saw our message, meant to reply',
      '👽',
      '“Then it had been 50 years and it felt weird,” says spokesbeing.',
    ),
    'Dinner for nine again': createBarChart(
      'Uncertainty in modern physics',
      ['Mass of the Sun', 3],
      ['Age of the universe', 9],
      ['How much spaghetti is one portion', 100],
    ),
    'The weekend is three years off': createSign(
      'Welcome to Venus',
      'One day here lasts 243 Earth days. We regret to say that it is Monday.',
      '🥵☕',
    ),
    'Have you looked behind the sofa?': createDialog(
      ['🔭', 'Universe'],
      '95% of the contents could not be found.',
      ['Call it “dark”', 'Ask for a grant'],
    ),
    'Fourteen billion years in the making': createReaction(
      'My atoms, forged in the heart of a dying star, being used to push a door marked “pull”',
      '🌟🚪',
    ),
  },
};
