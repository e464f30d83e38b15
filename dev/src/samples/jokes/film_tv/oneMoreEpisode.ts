import {
  createAchievement,
  createBarChart,
  createChat,
  createDialog,
  createPieChart,
  createPreference,
  createReaction,
} from '../../layouts';
import type { Community } from '../community';

export const ONE_MORE_EPISODE: Community = {
  name: 'one_more_episode',
  category: 'film_tv',
  language: 'en',
  creatorNames: ['skip_intro', 'still_watching', 'subtitles_on'],
  layoutsByTitle: {
    'Dinner went cold at minute ten': createPieChart(
      'Film night',
      ['Watching the film', 8],
      ['Choosing the film', 37],
      ['Finding out what else that man was in', 55],
    ),
    'Maybe they’ll make better choices this time': createPreference(
      'Any of the 340 masterpieces on my list',
      'The sitcom I can recite, from the top',
    ),
    'Remote in hand at all times': createBarChart(
      'Modern sound mixing',
      ['The key to the whole plot', 3],
      ['Other dialogue', 9],
      ['Someone pouring a drink', 55],
      ['A door, once the baby is asleep', 100],
    ),
    'A small commitment': createChat(
      ['🍿', 'Friend with a show'],
      'You HAVE to watch it. It gets good in season 4.',
      'Can I start at season 4?',
      'No, you need to have suffered.',
    ),
    'Best performance in a living room': createAchievement(
      '🎭',
      'Oh no, who could it be',
      'Gasp at the episode you promised not to watch without them',
    ),
    'A bit personal': createDialog(
      ['📺', 'Television'],
      'Are you still watching, or am I just the lamp for your phone?',
      ['Lamp', 'Rewind again'],
    ),
    'We have the same information, Dad': createReaction(
      'Nine seconds into a film that neither of us has seen: “Who’s he? Is he the bad one?”',
      '👴📺',
    ),
  },
};
