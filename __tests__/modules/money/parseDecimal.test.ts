import { parseHours, parsePercent } from '../../../src/modules/money/parseDecimal';

describe('parseHours', () => {
  it.each([
    ['3.5', 350],
    ['3,5', 350],
    [' 3.5 h', 350],
    ['.25', 25],
    ['२४', 2400],
  ])('reads %j as %d hundredths', (text, hoursHundredths) => {
    expect(parseHours(text)).toEqual({ ok: true, hoursHundredths });
  });

  it.each([
    ['', 'empty'],
    ['0.24', 'tooSmall'],
    ['-1', 'tooSmall'],
    ['24.01', 'tooLarge'],
    ['1.250', 'tooManyDecimals'],
    ['3:30', 'invalidCharacters'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseHours(text)).toEqual({ ok: false, reason });
  });
});

describe('parsePercent', () => {
  it.each([
    ['0', 0],
    ['12,5 %', 1250],
    ['%20', 2000],
    ['１００％', 10000],
  ])('reads %j as %d basis points', (text, rateBps) => {
    expect(parsePercent(text)).toEqual({ ok: true, rateBps });
  });

  it('applies the given range', () => {
    expect(parsePercent('60.01', { maxBps: 6000 })).toEqual({ ok: false, reason: 'tooLarge' });
    expect(parsePercent('0.5', { minBps: 100 })).toEqual({ ok: false, reason: 'tooSmall' });
  });
});
