import { toggleSuggestion } from '@/components/tbm/hazardSuggestions';

const suggestion = { hazard: 'Fire', measure: 'Clear flammables' };

test('toggling a suggestion twice restores what the leader typed', () => {
  const typed = { hazards: ['Nails'], measures: 'Pull nails' };

  expect(toggleSuggestion(toggleSuggestion(typed, suggestion), suggestion)).toEqual(typed);
});

test('removing a suggestion keeps its measure when the leader edited it', () => {
  const measures = 'Clear flammables on level 3';

  expect(toggleSuggestion({ hazards: ['Fire'], measures }, suggestion)).toEqual({
    hazards: [],
    measures,
  });
});
