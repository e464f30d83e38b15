import {
  createAchievement,
  createChat,
  createComparison,
  createHeadline,
  createPoster,
  createReaction,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const KIND_STRANGERS: Community = {
  name: 'kind_strangers',
  category: 'wholesome',
  language: 'en',
  creatorNames: ['spare_umbrella', 'bus_stop_choir', 'extra_dumpling'],
  layoutsByTitle: {
    'Neither knows the other’s name': createHeadline(
      'The Neighbourhood Note',
      'Men who nod every morning upgrade to “morning”',
      '🤝',
      '“After nine years it felt right,” says one. Families ask for privacy.',
    ),
    'Expect delays and feelings': createSign(
      'Road closed',
      'Six ducklings are crossing. One went back for no reason. Nobody is honking.',
      '🦆🐥',
    ),
    'Made both our weeks': createReaction(
      'The digger driver, on realising that the toddler at the fence thinks he is a celebrity',
      '👷🤩',
    ),
    'You may now never change your order': createAchievement(
      '☕',
      'The usual?',
      'Be recognised at the café and think about it all the way to work',
    ),
    'He calls me “champ”': createComparison(
      [
        'Scariest man at the gym',
        '🏋️',
        '140 kilos. Skull tattoo. Could lift the building.',
      ],
      [
        'What he says',
        '🥹',
        '“Two kilos more than last week! Everybody, look!”',
      ],
    ),
    'A lasting connection': createChat(
      ['📱', 'Unknown number'],
      'I PASSED MY DRIVING TEST GRANDPA',
      'Wrong number, but I always knew you could.',
      'thank you. can i tell you when i graduate',
      'You’d better.',
    ),
    'This has been going on since 2019': createPoster(
      'Can’t return her dish empty',
      '🥧',
      'neither can she. Send help and flour',
    ),
  },
};
