import {
  createChat,
  createComparison,
  createDefinition,
  createHeadline,
  createPieChart,
  createStarterPack,
} from '../../layouts';
import type { Community } from '../community';

export const LAB_NOTEBOOK: Community = {
  name: 'lab_notebook',
  category: 'science',
  language: 'en',
  creatorNames: ['reviewer_two', 'error_bar_none', 'p_equals_maybe'],
  layoutsByTitle: {
    'Methods, abridged': createComparison(
      ['The paper', '🧑‍🔬', '“The sample was gently agitated.”'],
      [
        'What happened',
        '😱',
        'It went down two flights of stairs and then it worked.',
      ],
    ),
    'It knows what it did': createDefinition(
      'outlier',
      'noun',
      'The one measurement I took while my supervisor was watching.',
      '🔬',
    ),
    'Anonymous peer review': createChat(
      ['🥸', 'Reviewer 2'],
      'Please cite these 11 essential papers.',
      'They’re all by the same person.',
      'And I hear he is very tall.',
    ),
    'Know your organism': createComparison(
      [
        'Bacteria in a drain',
        '🦠',
        'Has survived bleach, boiling water and four tenants.',
      ],
      [
        'Bacteria in my thesis',
        '🪦',
        'Someone opened the incubator with the wrong attitude.',
      ],
    ),
    'Do not move the lucky pipette': createStarterPack(
      'Rational scientist',
      ['🦆', 'Duck that must face the machine'],
      ['🧦', 'Good-data socks'],
      ['🙏', 'Whispering to the centrifuge'],
      ['📅', 'It never works on Thursdays'],
    ),
    'Future me will know what it means': createPieChart(
      'Labels in the lab freezer',
      ['Name, date and contents', 4],
      ['“Test 2 NEW”', 27],
      ['A smudge that nobody dares throw away', 69],
    ),
    'Further funding is needed': createHeadline(
      'The Weekly Abstract',
      'Six-year study finds loose cable',
      '🔌',
      '“For a while there it was a new particle,” says team, quietly returning the cake.',
    ),
  },
};
