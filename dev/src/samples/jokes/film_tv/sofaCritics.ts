import {
  createAchievement,
  createBarChart,
  createChat,
  createDefinition,
  createEscalation,
  createReaction,
  createReview,
} from '../../layouts';
import type { Community } from '../community';

export const SOFA_CRITICS: Community = {
  name: 'sofa_critics',
  category: 'film_tv',
  language: 'en',
  creatorNames: ['spoiler_free', 'aisle_seat', 'post_credits'],
  layoutsByTitle: {
    'Natural history': createChat(
      ['🦌', 'Gazelle'],
      'why has the narrator gone quiet',
      'He just said you’ve “strayed from the herd”.',
      'is that a cello. WHY IS THERE A CELLO',
    ),
    Amateurs: createReaction(
      'Me, eating cereal for dinner, telling a finalist that her sponge is clearly overworked',
      '🧐🥣',
    ),
    'The children are now 31': createDefinition(
      'new season',
      'noun',
      'Six episodes, three years later, about some people you feel you may have met once.',
      '📆',
    ),
    'I’m told there was a dragon': createReview(
      'The big night battle',
      3,
      'Eighty minutes of my own reflection eating crisps. Strong performance, but I’ve seen him before.',
      ['🕶️', 'Viewer, brightness at 100'],
    ),
    'It’s allergies': createBarChart(
      'How much I cried',
      ['My graduation', 3],
      ['My own wedding', 14],
      ['A cartoon kettle finds its way home', 100],
    ),
    'The cleaner and I saw it together': createAchievement(
      '🎬',
      'True believer',
      'Sit through 2,000 names to watch a man you don’t recognise turn around',
    ),
    'No spoilers, promise': createEscalation(
      ['🤐', '“I won’t say anything”'],
      ['😏', '“Just wait for episode six”'],
      ['🥺', '“Aw, you like HIM?”'],
      ['⚰️', '“Enjoy him”'],
    ),
  },
};
