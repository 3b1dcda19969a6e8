export interface SampleText {
  focus: string | null;
  note: string | null;
  prayers: string[];
}

export const SAMPLE_TEXTS: SampleText[] = [
  {
    focus: 'My street',
    note: 'Prayed for each door by number. Met the new family at the corner.',
    prayers: ['For the new family to feel at home', 'For those living alone'],
  },
  {
    focus: 'Schools',
    note: 'The playground was full. Gave thanks for every teacher there.',
    prayers: ['For calm during the exams'],
  },
  {
    focus: 'The hospital',
    note: 'Stood at the gates while the night shift went home.',
    prayers: ['For a good result on Thursday', 'Strength for the nurses'],
  },
  {
    focus: 'The university',
    note: 'So many are far from home this term.',
    prayers: ['For first-years to find friends'],
  },
  {
    focus: 'Peace',
    note: 'Rain the whole way, and a rainbow over the bridge at the end.',
    prayers: ['For neighbours on both sides of the river'],
  },
  {
    focus: 'Shops and workplaces',
    note: null,
    prayers: ['That the empty shop would open again'],
  },
  {
    focus: 'Those without a home',
    note: 'Bring gloves and a flask next time.',
    prayers: [
      'A warm bed for everyone tonight',
      'For the food bank volunteers',
    ],
  },
  { focus: 'The churches', note: null, prayers: [] },
  { focus: null, note: null, prayers: [] },
];
