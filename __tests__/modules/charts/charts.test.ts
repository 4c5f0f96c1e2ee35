import { createPlot, listLabelIndexes } from '../../../src/modules/charts/plot';
import { listValueTicks } from '../../../src/modules/charts/valueTicks';

const BOUNDS = { left: 40, right: 340, top: 10, bottom: 110 };

describe('listValueTicks', () => {
  it.each([
    [
      [5_900_00, 20_00],
      [0, 2_000_00, 4_000_00, 6_000_00],
    ],
    [
      [1_000_00, -200_00],
      [-500_00, 0, 500_00, 1_000_00],
    ],
    [[-150_00], [-150_00, -100_00, -50_00, 0]],
    [
      [0, 0],
      [0, 1_00],
    ],
    [[999_999_999_99], [0, 3e10, 6e10, 9e10, 12e10]],
  ])('encloses %j and zero in round amounts', (amountsMinor, expected) => {
    expect(listValueTicks(amountsMinor)).toEqual(expected);
  });
});

describe('createPlot', () => {
  const plot = createPlot(BOUNDS, 6, [-100, 0, 100]);

  it('maps the outer ticks to the bottom and the top', () => {
    expect([-100, 0, 100].map(plot.getY)).toEqual([110, 60, 10]);
  });

  it('finds the nearest column for any x', () => {
    expect([0, 89, 90, 999].map(plot.getIndex)).toEqual([0, 0, 1, 5]);
  });
});

describe('listLabelIndexes', () => {
  it('labels every column when the labels fit', () => {
    expect(listLabelIndexes(createPlot(BOUNDS, 3, [0, 1]), 30)).toEqual([0, 1, 2]);
  });

  it('skips columns when labels would overlap, and keeps the latest', () => {
    expect(listLabelIndexes(createPlot(BOUNDS, 12, [0, 1]), 30)).toEqual([1, 3, 5, 7, 9, 11]);
  });
});
