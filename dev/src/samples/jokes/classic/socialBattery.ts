import {
  createAchievement,
  createChecklist,
  createDialog,
  createPoster,
  createReaction,
  createReview,
  createVennDiagram,
} from '../../layouts';
import type { Community } from '../community';

export const SOCIAL_BATTERY: Community = {
  name: 'social_battery',
  category: 'classic',
  language: 'en',
  creatorNames: ['plans_cancelled', 'door_holder', 'waved_at_nobody'],
  layoutsByTitle: {
    'Rescheduled for never, can’t wait': createVennDiagram(
      'Me, hoping you cancel',
      'You, hoping I cancel',
      '🍝',
      'Both at the restaurant, ten minutes early',
    ),
    'We both live here now': createReaction(
      'Said a big, warm goodbye and then we set off in the same direction',
      '😬🚶',
    ),
    'I’m giving a speech at his wedding': createAchievement(
      '🤝',
      'Heyyy, you',
      'Pass the four-year mark, after which it is too late to ask his name',
    ),
    'Tipped twenty per cent': createReview(
      'The haircut',
      5,
      'Watched it go wrong for 40 minutes. Was shown the back. Said “perfect”. Have booked again.',
      ['🥲', 'Customer, now in a hat'],
    ),
    'They didn’t pick up. Best day of my life': createChecklist(
      'Making one phone call',
      'Dread it for nine days',
      'Write a script, including “hello”',
      'Walk 4 km around the table',
      'Speak to a person',
    ),
    'I’m sorry for what I’ve done to you': createPoster(
      'Held the door too early',
      '🏃',
      'now a stranger has to jog',
    ),
    'Mid-sentence, too': createDialog(
      ['🪫', 'Social battery'],
      '2% remaining. All replies will now be “ha, that’s crazy”.',
      ['Find the host’s dog', 'Slap knees, stand'],
    ),
  },
};
