import { createComic } from '../../layouts';
import type { Community } from '../community';

export const KITCHEN_DRAWER: Community = {
  name: 'kitchen_drawer',
  category: 'comics',
  language: 'en',
  creatorNames: ['crumb_tray', 'felt_tip', 'spare_speech_bubble'],
  layoutsByTitle: {
    'A lovely retirement plan': createComic(
      ['🍌', 'I’ve got spots. Is this the end?'],
      ['🙂', 'No! You’re going to be banana bread.'],
      ['🍌', 'Who are all these others in the freezer?'],
      ['😬', 'They are also going to be banana bread.'],
    ),
    'Job satisfaction': createComic(
      ['🚨', 'FIRE! FIRE! EVERYBODY OUT!'],
      ['🍞', 'I am lightly golden.'],
      ['🚨', 'I just want to be part of breakfast.'],
      ['🍞', 'We talked about this.'],
    ),
    'It can smell a deadline': createComic(
      ['😀', 'One page, black and white, please.'],
      ['🖨️', 'Is it important?'],
      ['😅', 'Not at all. No rush.'],
      ['🖨️', 'Then why are you wearing a suit?'],
    ),
    'Saved for a special occasion': createComic(
      ['🕯️', 'Nine years. When will they light me?'],
      ['🍽️', 'When someone important visits.'],
      ['🕯️', 'They had a wedding here.'],
      ['🍽️', 'They used paper plates, kid.'],
    ),
    'A toxic relationship': createComic(
      ['⏰', 'You asked me to wake you at six.'],
      ['😴', 'I was a different person then.'],
      ['⏰', 'You said we’d go running.'],
      ['😴', 'Ask me every nine minutes until I love you.'],
    ),
    'Too nice to write in': createComic(
      ['📓', 'What will you write in me?'],
      ['😍', 'Only my very best thoughts.'],
      ['📓', 'Lovely! Where shall I wait?'],
      ['😬', 'On the shelf, with the other eleven.'],
    ),
    'A growing career': createComic(
      ['🚲', 'I’m an exercise bike. I change lives.'],
      ['🪑', 'Sure. I was for sitting.'],
      ['🚲', 'What’s this? Why is there a shirt on me?'],
      ['🪑', 'Welcome to the wardrobe department.'],
    ),
  },
};
