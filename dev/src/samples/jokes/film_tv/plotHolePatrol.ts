import {
  createChecklist,
  createComparison,
  createDialog,
  createHeadline,
  createPoster,
  createReview,
  createSign,
  createStarterPack,
} from '../../layouts';
import type { Community } from '../community';

export const PLOT_HOLE_PATROL: Community = {
  name: 'plot_hole_patrol',
  category: 'film_tv',
  language: 'en',
  creatorNames: ['continuity_error', 'henchman_nine', 'stock_scream'],
  layoutsByTitle: {
    'Great dental, though': createReview(
      'Volcano lair',
      2,
      'No railings anywhere. We’re told to attack one at a time. My manager was fed to the aquarium.',
      ['🥷', 'Henchman, current employee'],
    ),
    'Has 48 hours': createStarterPack(
      'TV detective',
      ['🧶', 'Huge budget for string'],
      ['🌧️', 'Stares at a grey sea'],
      ['🎻', 'Late for the school play'],
      ['💡', '“Wait. Say that again.”'],
    ),
    'Film ends after eleven minutes': createHeadline(
      'The Third Act',
      'Woman lets him explain',
      '💑',
      '“Oh, she’s your sister,” she said. Nobody had to run through an airport.',
    ),
    'Such a bargain, and so much character': createSign(
      'House for sale',
      'Five bedrooms. Dog will not enter. The doll is included and cannot be excluded.',
      '🏚️🐕',
    ),
    'I’m in': createDialog(
      ['🧑‍💻', 'Film computer'],
      'ACCESS DENIED. Please try typing faster.',
      ['Put hood up', 'Override'],
    ),
    'Lovely knowing you, sergeant': createPoster(
      'Two days from retirement',
      '⛵',
      'and he just showed us a photo of his boat',
    ),
    'The real fantasy genre': createComparison(
      ['Her job', '☕', 'Part-time at a bookshop. Never seen going there.'],
      [
        'Her flat',
        '🏙️',
        'Two floors, park view, a different coat for every feeling.',
      ],
    ),
    'Year nine of the zombies': createChecklist(
      'Surviving the apocalypse',
      'Perfect teeth',
      'Fresh highlights',
      'Someone is mowing the lawns',
      'One person tries a bicycle',
    ),
  },
};
