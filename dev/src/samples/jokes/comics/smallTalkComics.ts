import { createComic, createTallStrip } from '../../layouts';
import type { Community } from '../community';

export const SMALL_TALK_COMICS: Community = {
  name: 'small_talk_comics',
  category: 'comics',
  language: 'en',
  creatorNames: ['four_panels', 'gutter_space', 'ink_smudge'],
  layoutsByTitle: {
    Unconditional: createComic(
      ['🌵', 'Be honest. Am I hard to get close to?'],
      ['🎈', 'Not at all!'],
      ['🌵', 'Then why are you standing over there?'],
      ['🎈', 'I love you at a sustainable distance.'],
    ),
    'The long game': createComic(
      ['🐌', 'I’m leaving. Don’t try to stop me.'],
      ['🍄', 'Okay.'],
      ['🐌', 'I mean it. This is goodbye.'],
      ['🍄', 'You’ve been storming out since March.'],
    ),
    'Local haunting market': createComic(
      ['👻', 'LEAVE THIS HOUSE.'],
      ['😐', 'At this rent? Do you know what’s out there?'],
      ['👻', '…How much are you paying?'],
      ['😌', 'Sit down. You owe me half.'],
    ),
    'Terms and conditions': createComic(
      ['🧞', 'You have three wishes.'],
      ['🙂', 'Oh, I don’t mind. Whatever’s easiest for you.'],
      ['🧞', 'You can have ANYTHING.'],
      ['😅', 'What are other people getting?'],
    ),
    'Seeking a second opinion': createComic(
      ['⛄', 'Doctor, I keep getting shorter.'],
      ['🧑‍⚕️', 'Since when?'],
      ['⛄', 'Since the lovely weather started.'],
      ['🧑‍⚕️', 'It’s stress. Try a hot bath.'],
    ),
    'Career change': createComic(
      ['🐛', 'I’m going to lie in a blanket for two weeks.'],
      ['🐜', 'That won’t solve anything.'],
      ['🦋', 'You were saying?'],
      ['🐜', 'Where did you get the blanket.'],
    ),
    'The dragon’s hoard': createTallStrip(
      ['🤺', 'Dragon! I have come for your treasure!'],
      ['🐉', 'Take it. Please. It’s all cables.'],
      ['🤺', 'What does this grey one connect to?'],
      ['🐉', 'No one has known for 900 years.'],
      ['🤺', 'So I can throw it away?'],
      ['🐉', 'TOUCH IT AND BURN. I MIGHT NEED IT.'],
    ),
    'Performance review': createComic(
      ['🌞', 'Eight billion people depend on my work.'],
      ['🌝', 'I forward it to them at night.'],
      ['🌞', 'And who gets all the poems?'],
      ['🌝', 'It’s called management.'],
    ),
  },
};
