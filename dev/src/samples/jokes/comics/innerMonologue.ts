import { createComic, createTallStrip } from '../../layouts';
import type { Community } from '../community';

export const INNER_MONOLOGUE: Community = {
  name: 'inner_monologue',
  category: 'comics',
  language: 'en',
  creatorNames: ['three_am_brain', 'thought_bubble', 'pencil_shavings'],
  layoutsByTitle: {
    'Storage is full': createComic(
      ['🙂', 'Why did I come into the kitchen?'],
      ['🧠', 'Deleted that. Needed the space.'],
      ['🤨', 'For what?'],
      ['🧠', 'A carpet shop jingle from 2003. Hit it!'],
    ),
    'Root cause analysis': createComic(
      ['😩', 'Nothing has meaning. I must move to the coast.'],
      ['🧠', 'Try this sandwich first.'],
      ['😋', 'Oh. Life is a gift.'],
      ['🧠', 'Every day. We do this every day.'],
    ),
    'Maximum security': createComic(
      ['😌', 'I’ll put the passport somewhere safe.'],
      ['🧠', 'Nobody will ever find it.'],
      ['😰', 'The flight is at six. Where is it?'],
      ['🧠', 'Nobody. Will ever. Find it.'],
    ),
    'The handover': createComic(
      ['😎', 'I’ll leave this for future me.'],
      ['👴', 'Hello. I’m future you.'],
      ['😳', 'Oh! Did you do it?'],
      ['👴', 'No, but I know a guy.'],
    ),
    'Active listening': createComic(
      ['👮', 'Left, second right, then past the bank.'],
      ['🙂', 'Got it, thank you!'],
      ['👮', 'Could you repeat that back?'],
      ['🥲', 'I was busy doing the listening face.'],
    ),
    'A relaxing day off': createComic(
      ['😌', 'Today I will do nothing.'],
      ['🧠', 'Great. I’ll list what you could be doing.'],
      ['😑', 'Fine. I’ll do one of them.'],
      ['🧠', 'On your day off? You need to rest.'],
    ),
    'An early night': createTallStrip(
      ['😌', 'In bed by ten. Good night, brain.'],
      ['🧠', 'Good night! Do penguins have knees?'],
      ['😑', 'We are not looking that up.'],
      ['🧠', 'Of course. It’s just, how would they sit?'],
      ['🥴', 'It’s 3 am. I know all 18 species.'],
      ['🧠', 'Lovely. Who do you think names paint?'],
    ),
  },
};
