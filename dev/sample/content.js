const numbered = (name, count) =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

/** `[title, category, description, steps]` */
export const RESOLUTIONS = [
  [
    'Run a half marathon',
    'Health',
    'The city race, without walking.',
    [
      'Run 3 km',
      'Run 5 km',
      'Run 8 km',
      'Run 10 km',
      'Run 12 km',
      'Run 15 km',
      'Run 18 km',
      'Race day',
    ],
  ],
  ['Read 12 books', 'Learning', 'Paper ones, and no phone in bed.', numbered('Book', 12)],
  ['Build an emergency fund', 'Money', 'Three months of rent and bills.', numbered('Deposit', 12)],
  ['Repaint the kitchen', 'Other', '', ['Choose a colour', 'Fill the cracks', 'Walls', 'Ceiling']],
  ['Visit my parents more often', 'Relationships', '', numbered('Visit', 6)],
  ['Learn to order in Italian', 'Learning', 'Enough for a café in Bologna.', numbered('Unit', 10)],
  ['Be in bed by eleven', 'Habits', '', []],
  [
    'Pass the driving test',
    'Learning',
    '',
    ['Theory test', 'Ten lessons', 'Mock test', 'The test'],
  ],
  ['Cook ten new dishes', 'Habits', '', numbered('Dish', 10)],
  ['Clear the credit card', 'Money', 'And then cut it up.', numbered('Payment', 6)],
  ['Swim a kilometre', 'Health', '', ['250 m', '500 m', '750 m', '1,000 m']],
  ['Write to old friends', 'Relationships', 'By hand.', numbered('Letter', 6)],
  ['Sort out the attic', 'Other', '', numbered('Box', 8)],
  ['See the dentist', 'Health', '', ['Book it', 'Go']],
  ['Play three songs by heart', 'Learning', '', numbered('Song', 3)],
  ['Grow tomatoes', 'Other', '', ['Sow', 'Pot on', 'Plant out', 'First harvest']],
  ['Cycle to work for a month', 'Habits', '', numbered('Week', 4)],
  ['Host five dinners', 'Relationships', '', numbered('Dinner', 5)],
  ['Sell what I never use', 'Money', '', numbered('Listing', 6)],
  ['Try cold showers', 'Habits', '', numbered('Week', 6)],
];

export const NOTES = [
  'Up early for the long run',
  'Tired, but I showed up',
  'A good day',
  'Small steps',
];

export const SENTENCES = [
  'The last two kilometres were hard, but I kept going.',
  'Read on the train instead of scrolling, and nearly missed my stop.',
  'Rain all day, so I did the boring admin at last.',
  'Met Noor at the café and we talked until it closed.',
  'I keep putting off the phone call, and it keeps not going away.',
  'Slept badly and still did the one small thing.',
  'Dad showed me how he prunes the apple tree.',
  'The soup needed salt, but everyone had seconds.',
  'Moved a little more into savings than I planned.',
  'Not much progress today. That is allowed.',
  'Walked home the long way, by the river.',
  'It is getting easier, which I did not expect so soon.',
];
