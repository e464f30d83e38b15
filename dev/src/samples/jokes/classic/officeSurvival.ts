import {
  createAchievement,
  createChat,
  createDefinition,
  createEscalation,
  createHeadline,
  createPieChart,
  createPoster,
} from '../../layouts';
import type { Community } from '../community';

export const OFFICE_SURVIVAL: Community = {
  name: 'office_survival',
  category: 'classic',
  language: 'en',
  creatorNames: ['reply_all_regret', 'on_mute_again', 'per_my_last'],
  layoutsByTitle: {
    'Sent: “Thanks so much!”': createEscalation(
      ['😡', 'Draft 1: Can you read?'],
      ['😤', 'Draft 2: As I said twice'],
      ['😐', 'Draft 3: See below'],
      ['😇', 'Draft 4: Sorry, I probably wasn’t clear!'],
    ),
    'Great to meet you all': createPieChart(
      'While the others introduce themselves',
      ['Learning their names', 2],
      ['Counting how many are left before me', 33],
      ['Rehearsing my own name', 65],
    ),
    'Longest four minutes of my career': createChat(
      ['👔', 'Manager'],
      'Hi, got a minute?',
      'Of course. I’ve packed my desk and told my family.',
      'My screen has gone sideways',
    ),
    'The hand just does it': createAchievement(
      '👋',
      'Maiden voyage',
      'End a call about invoices by waving like you’re leaving on a steamship',
    ),
    'See also: “let’s circle back”': createDefinition(
      'take this offline',
      'verb',
      'To drive an idea to a lovely farm where it can run around with the other ideas.',
      '🚜',
    ),
    'It is now visible only from the side': createHeadline(
      'The Kitchen Bulletin',
      'Last slice of office cake halved for ninth time',
      '🍰',
      'Physicists ask staff to stop before someone splits an atom.',
    ),
    'It was out of paper': createPoster(
      'Fixed the printer once',
      '🖨️',
      'now I am its next of kin',
    ),
  },
};
