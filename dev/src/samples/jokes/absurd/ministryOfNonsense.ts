import {
  createBarChart,
  createChat,
  createChecklist,
  createDefinition,
  createDialog,
  createHeadline,
  createPieChart,
  createSign,
} from '../../layouts';
import type { Community } from '../community';

export const MINISTRY_OF_NONSENSE: Community = {
  name: 'ministry_of_nonsense',
  category: 'absurd',
  language: 'en',
  creatorNames: ['form_in_triplicate', 'deputy_turnip', 'acting_walrus'],
  layoutsByTitle: {
    'Wednesday to cover both shifts': createHeadline(
      'The Ministry Memo',
      'Thursday cancelled after poor reviews',
      '📅',
      'Anyone born on one should report to the town hall to be rescheduled.',
    ),
    'Fines double during a full moon': createSign(
      'No yodelling',
      'This was never a problem here. But now you are thinking about it.',
      '🐐👀',
    ),
    'Everything is in order': createChat(
      ['🏦', 'Your bank'],
      'Did you just buy 900 tiny hats?',
      'Yes.',
      'We’ve frozen nothing. We only want to see the frogs.',
    ),
    'Margin of error: one duck': createPieChart(
      'Results of the duck census',
      ['Ducks', 38],
      ['The same duck again', 55],
      ['Census taker, who has joined them', 7],
    ),
    'Nearly there': createChecklist(
      'Becoming a lighthouse',
      'Stand by the sea',
      'Rotate slowly',
      'Warn people away',
      'Planning permission',
    ),
    'Please use it in a sentence by Friday': createDefinition(
      'flunt',
      'verb, newly issued',
      'We haven’t decided yet. But you did it twice this morning and people noticed.',
      '🫵',
    ),
    'Please hold on to something': createDialog(
      ['🍎', 'Gravity'],
      'We have updated our terms. From Monday, down will be slightly to the left.',
      ['Accept', 'Lean'],
    ),
    'Ignorance was bliss': createBarChart(
      'Horses in my kitchen',
      ['Last week', 0],
      ['Yesterday', 0],
      ['Since I bought the horse detector', 100],
    ),
  },
};
