import { fireEvent, screen } from '@testing-library/react-native';
import { saveExpectedPayment } from '../../../src/modules/actions/records';
import { listMonths } from '../../../src/modules/dates/months';
import { renderApp } from '../../support/renderApp';
import { expectFigure, expectRow, pressControl } from '../../support/userActions';

async function openRunway(options = {}) {
  await renderApp(options);
  await pressControl('Runway', 'tab');
}

function stepChartBack(name) {
  const nativeEvent = { actionName: 'decrement' };
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent });
}

function seedUnevenIncome(account) {
  const amountsMinor = [2_000_00, 500_00, 4_000_00, 1_000_00, 300_00, 4_200_00];
  listMonths('2026-02', 6).forEach((month, index) => {
    account.savePayment(amountsMinor[index], { date: `${month}-10` });
    account.saveExpense(amountsMinor[index], { date: `${month}-11`, categoryId: 'groceries' });
  });
}

describe('the runway figure', () => {
  it('is a dash with a note before any spending', async () => {
    await openRunway();
    expectFigure('If nothing else comes in', '—');
    expect(screen.getByText('No spending logged yet')).toBeOnTheScreen();
  });

  it('says why its working has no result before any spending', async () => {
    await openRunway();
    await pressControl(/^Lasts until/);
    expect(screen.getByText('Nothing to divide by yet')).toBeOnTheScreen();
  });

  it('is an early estimate, with the pace so far, after three days of spending', async () => {
    await openRunway({
      onboarding: { openingBalanceMinor: 990_00 },
      seed: account => account.saveExpense(90_00, { date: '2026-03-13' }),
    });
    expectFigure('If nothing else comes in', '300 days');
    await pressControl(/early estimate.*At your pace so far, 30 days/);
    expect(screen.getByLabelText('Runway at your pace equals 30 days')).toBeOnTheScreen();
  });

  it('is zero days, and says by how much, when overspent', async () => {
    await openRunway({ seed: account => account.saveExpense(1_200_00) });
    expectFigure('If nothing else comes in', '0 days');
    expect(screen.getByRole('button', { name: /^Over by \$200\.00/ })).toBeOnTheScreen();
  });
});

describe('a free account', () => {
  it("shows the exact values of the chart's selected month", async () => {
    await openRunway({ seed: seedUnevenIncome });
    stepChartBack(/money in and out/);
    expect(screen.getByRole('adjustable', { name: /money in and out/ })).toHaveAccessibilityValue({
      text: 'In, February: $4,200.00; Out: $4,200.00; Left over: $0.00',
    });
  });

  it('gets the range that it asked for after upgrading', async () => {
    await openRunway({ seed: seedUnevenIncome });
    await pressControl('12 months, with Premium', 'radio');
    await pressControl(/^Subscribe for/);
    expect(screen.getByRole('radio', { name: '12 months' })).toBeChecked();
  });

  it('sees what a premium section would show, without its figures', async () => {
    await openRunway({ seed: seedUnevenIncome });
    expect(screen.queryByText('$1,150.00')).toBeNull();
    await pressControl(/What you could pay yourself/);
    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  it('is told the day that money runs out, and can open its working', async () => {
    await openRunway({
      onboarding: { openingBalanceMinor: 1_600_00, taxRateBps: 2_000 },
      seed: account => {
        account.saveExpense(600_00, { date: '2026-02-14' });
        account.saveBill('2026-03-25', 'none', { amountMinor: 600_00 });
        const payment = { amountMinor: 500_00, date: '2026-03-30', streamId: null, note: '' };
        account.commit(saveExpectedPayment({ id: 'invoice', ...payment }));
      },
    });
    expectFigure('With expected payments', '$380.00');
    await pressControl('Money runs out on April 5, unless your expected payments arrive.');
    expectRow(/^Bills/, '−$600.00');
    expect(screen.getByLabelText('Left that day equals −$20.00')).toBeOnTheScreen();
  });
});

describe('a premium account', () => {
  it('sees its steady pay and the stretch that limits it', async () => {
    await openRunway({ isPremium: true, seed: seedUnevenIncome });
    expectFigure('Steady pay', '$1,150.00');
    await pressControl(/from December to January.*buffer of \$2,700\.00/);
    expect(screen.getByLabelText('Buffer needed equals $2,700.00')).toBeOnTheScreen();
  });

  it('sees a range beside each projection', async () => {
    await openRunway({ isPremium: true, seed: seedUnevenIncome });
    expectFigure('Income, next 90 days', '$4,500.00');
    expectFigure('Your best 60 days', '$5,000.00');
  });

  it('sees the categories of the month selected in the trend', async () => {
    await openRunway({ isPremium: true, seed: seedUnevenIncome });
    stepChartBack(/income against spending/);
    expectRow(/Groceries/, '$2,640.00 more than your usual $1,560.00');
  });

  it('sees the name of a category in its working', async () => {
    await openRunway({ isPremium: true, seed: seedUnevenIncome });
    stepChartBack(/income against spending/);
    await pressControl(/Groceries/);
    expectRow(/Groceries/, '−$4,200.00');
  });

  it('is told how much more history is needed', async () => {
    await openRunway({ isPremium: true });
    expect(screen.getByText(/3 more full months.*July 1/)).toBeOnTheScreen();
    expect(screen.getByText(/179 more days of history/)).toBeOnTheScreen();
  });
});
