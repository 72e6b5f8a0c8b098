import type { Translated } from '../../Translated';
import type { rules as korean } from '../ko/rules';

export const rules: Translated<typeof korean> = {
  summary: 'Rules that students are asked: {{active}} of {{total}}.',
  noneActive: 'No rule is switched on, so students can’t check.',
  howToMove: 'Drag a handle or use the arrows to change the order.',
  reorder: 'Reorder',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  off: 'Off',
  starter: {
    title: 'No rules set yet',
    detail:
      'Start with a set worded for your school’s level and change it as you like, or add a place and write your own.',
    add: 'Add the starter set',
  },
  rule: {
    add: 'Add rule',
    addTo: 'Add rule to {{place}}',
    edit: 'Edit rule',
    editNamed: 'Edit {{text}}',
    text: 'Rule',
    hint: 'Word it so that a student can answer O or X.',
    example: 'I walked on the right in the hallway.',
    value: 'Value',
    place: 'Place',
    deleteNamed: 'Delete {{text}}',
    deleteQuestion: 'Delete this rule?',
    deleteDetail: 'Past checks keep it. To leave it out for a while, switch it off instead.',
  },
  place: {
    add: 'Add place',
    edit: 'Edit place',
    editNamed: 'Edit {{name}}',
    name: 'Place name',
    example: 'Library',
    delete: 'Delete place',
  },
};
