export const validation = {
  amount: {
    title: 'Check the amount',
    empty: 'Type an amount.',
    aboveHeld: 'This reserve does not hold that much.',
    aboveGoal: 'That would take the fund past your goal. Move less, or raise the goal.',
    zero: 'It must be more than zero.',
    negative: 'Leave out the minus sign.',
    tooLarge: 'It must be under one billion.',
    invalidGrouping: 'The commas and dots do not line up. Try 1234.50 or 1234,50.',
    tooManyDecimals: 'Use at most two decimal places.',
    ambiguousSeparator: 'That could mean two things. For 1.250, type 1250 or 1.25.',
    invalidCharacters: 'Use only digits, with a comma or dot for decimals.',
  },
  hours: {
    empty: 'Type the hours.',
    tooSmall: 'The least is 0.25 hours.',
    tooLarge: 'The most is 24 hours. For a longer job, type the amount instead.',
    tooManyDecimals: 'Use at most two decimal places.',
    invalidCharacters: 'Type hours as a number, such as 3.5.',
  },
  percent: {
    empty: 'Type a percentage.',
    tooManyDecimals: 'Use at most two decimal places.',
    invalidCharacters: 'Type a number, such as 12.5.',
    taxRateRange: 'Choose a rate from 0% to 60%.',
    emergencyShareRange: 'Choose a share from 1% to 100%.',
  },
  name: {
    empty: 'Type a name.',
    tooLong: 'Keep the name to 40 characters.',
    archivedDuplicate: 'An archived stream has this name. Restore it, or choose another name.',
    duplicate: 'You already have one with this name.',
  },
  note: {
    tooLong: 'Keep the note to 200 characters.',
  },
};
