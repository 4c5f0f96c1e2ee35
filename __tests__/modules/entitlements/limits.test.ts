import { setStreamArchived } from '../../../src/modules/actions/streams';
import { getPlanLimits } from '../../../src/modules/entitlements/limits';
import { isPremiumActive } from '../../../src/modules/entitlements/premium';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

const free = getPlanLimits(false, TODAY);
const premium = getPlanLimits(true, TODAY);

describe('stream limits', () => {
  function createStreams(ids: string[], archivedId?: string) {
    const account = createTestAccount();
    for (const id of ids)
      account.commit(setStreamArchived(account.saveStream(id), id === archivedId));
    return account.ledger.streams;
  }

  it('allows a third active stream only with premium', () => {
    const streams = createStreams(['first', 'second']);
    expect([free.canActivateStream(streams), premium.canActivateStream(streams)]).toEqual([
      false,
      true,
    ]);
  });

  it('does not count an archived stream', () => {
    expect(free.canActivateStream(createStreams(['first', 'second'], 'first'))).toBe(true);
  });

  it('makes all but the two oldest active streams read-only', () => {
    const streams = createStreams(['d', 'c', 'b', 'a'], 'c');
    expect(free.listWritableStreams(streams).map(({ id }) => id)).toEqual(['d', 'b']);
    expect(streams.filter(({ id }) => free.isStreamReadOnly(streams, id))).toMatchObject([
      { id: 'a' },
    ]);
  });
});

describe('history limits', () => {
  it('hides dates before today − 90 on the free tier', () => {
    expect(['2025-12-14', '2025-12-15'].map(free.isDateHidden)).toEqual([true, false]);
  });

  it('locks months wholly or partly', () => {
    expect(['2025-11', '2025-12', '2026-01'].map(free.getMonthAccess)).toEqual([
      'locked',
      'partlyLocked',
      'open',
    ]);
  });

  it('hides nothing with premium', () => {
    expect([premium.isDateHidden('1970-01-01'), premium.getMonthAccess('1970-01')]).toEqual([
      false,
      'open',
    ]);
  });
});

describe('plans', () => {
  it('limits charts, forecasts and features', () => {
    expect(free).toMatchObject({ maxChartMonthCount: 3, maxForecastDayCount: 30 });
    expect(premium).toMatchObject({ maxChartMonthCount: 12, maxForecastDayCount: 90 });
    expect([free.canUseFeature('trends'), premium.canUseFeature('trends')]).toEqual([false, true]);
  });

  it.each([
    [true, null, true],
    [true, 1_001, true],
    [true, 1_000, false],
    [false, 2_000, false],
  ])(
    'with isPremium %p and expiry %p at time 1000 is active: %p',
    (isPremium, premiumExpiresAt, expected) => {
      expect(isPremiumActive({ isPremium, premiumExpiresAt }, 1_000)).toBe(expected);
    },
  );
});
