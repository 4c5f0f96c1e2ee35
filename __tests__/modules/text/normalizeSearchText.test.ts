import { normalizeSearchText } from '../../../src/modules/text/normalizeSearchText';

describe('normalizeSearchText', () => {
  it('folds case, accents, apostrophes and white space', () => {
    expect(normalizeSearchText(' PÃO\u00a0 d’Açúcar ')).toBe("pao d'acucar");
  });

  it('keeps Devanagari vowel signs', () => {
    expect(normalizeSearchText('किराया')).toBe('किराया');
  });
});
