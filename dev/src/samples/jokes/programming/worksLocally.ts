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
    'Now I have two things to maintain': createPreference(
      'Fixing the alert that fires every night',
      'Writing a bot that replies “looking into it”',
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
    'Warmer. Warmer. Cold.': createDialog(
      ['🕵️', 'Compiler'],
      'There is a missing bracket on line 812 of your 40-line file.',
      ['Give me a hint', 'Add one anywhere'],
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
    'It knew the whole time': createProgressAnimation(
      ['🐢', 'Building for 47 minutes…'],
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
