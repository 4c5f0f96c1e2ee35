import { createTextMatcher } from '../../../src/modules/history/textMatcher';

test.each(['acai', 'AÇAÍ', '  sao   joao ', 'joao eating', "d'avila", 'aca 12,50'])(
  '"%s" matches a name and note, ignoring case, accents and word order',
  query => {
    expect(createTextMatcher(query, 'BRL')('eating out', 'Açaí São João d’Ávila', 12_50)).toBe(
      true,
    );
  },
);

test.each(['acai pizza', '.*', '('])('"%s" does not match, as each word must occur', query => {
  expect(createTextMatcher(query, 'BRL')('eating out', 'Açaí', 12_50)).toBe(false);
});

test.each(['1234.50', '1.234,50', '1,234.5', 'R$ 1 234,50', '−R$ 1.234,50', '1234', '१२३४'])(
  '"%s" matches the amount 1,234.50',
  query => {
    expect(createTextMatcher(query, 'BRL')('rent', '', 1_234_50)).toBe(true);
  },
);

test.each(['123', '234.50', '1234.00', '1234.51', '1235'])(
  '"%s" does not match the amount 1,234.50',
  query => {
    expect(createTextMatcher(query, 'BRL')('rent', '', 1_234_50)).toBe(false);
  },
);
