import {
  createBarChart,
  createDefinition,
  createDialog,
  createEscalation,
  createPreference,
  createProgressAnimation,
  createReaction,
  createVennDiagram,
} from '../../layouts';
import type { Community } from '../community';

export const WORKS_LOCALLY: Community = {
  name: 'works_locally',
  category: 'programming',
  language: 'en',
  creatorNames: ['stack_underflow', 'off_by_two', 'null_and_void'],
  layoutsByTitle: {
    'Debugging, stage two': createPreference(
      'Setting a breakpoint',
      'print(“here”) print(“here2”) print(“HOW”)',
    ),
    'Nobody touch anything': createReaction(
      'When the test you wrote to prove the bug exists passes',
      '🤨✅',
    ),
    'A tragedy in four commits': createEscalation(
      ['🙂', 'fix login'],
      ['😐', 'actually fix login'],
      ['😰', 'login please, I have a family'],
      ['🫥', 'revert to Tuesday'],
    ),
    'Progress is progress': createDialog(
      ['🎉', 'Compiler'],
      'Congratulations! After five hours you have earned a different error.',
      ['Call my parents', 'Frame it'],
    ),
    'It has its own on-call rota now': createDefinition(
      'temporary fix',
      'noun',
      'The only part of the system to outlive three rewrites, two offices and the company’s name.',
      '🩹',
    ),
    'Both are fine when the expert arrives': createVennDiagram(
      'My bug',
      'The noise my car makes',
      '🤫',
      'Stops the moment I get someone to look at it',
    ),
    'The cache was also a day of my life': createProgressAnimation(
      ['🏗️', 'Building for 47 minutes…'],
      ['🫠', 'Failed: line 1 has a space at the end'],
    ),
    'It is called data2': createBarChart(
      'Time spent on the feature',
      ['The algorithm', 12],
      ['The tests', 18],
      ['Naming one variable', 74],
      ['Changing the name back', 100],
    ),
  },
};
