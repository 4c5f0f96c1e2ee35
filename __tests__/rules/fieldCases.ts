import {
  BPS_PER_UNIT,
  MAX_ADJUSTMENT_MINOR,
  MAX_AMOUNT_MINOR,
  MAX_HOURS_HUNDREDTHS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAX_RATE_BPS,
  MIN_EMERGENCY_SHARE_BPS,
  MIN_HOURS_HUNDREDTHS,
} from '../../src/modules/records/limits';

function buildCases(valid, invalid) {
  return { valid, invalid: [...invalid, null] };
}

function buildRangeCases(minimum, maximum) {
  return buildCases([minimum, maximum], [minimum - 1, maximum + 1, minimum + 0.5, `${maximum}`]);
}

function buildTextCases(maxLength) {
  const characters = ['a', 'ह', '😀', '\n'];
  return buildCases(
    characters.map(character => character.repeat(maxLength)),
    [...characters.map(character => character.repeat(maxLength + 1)), 1, ['a']],
  );
}

function buildEnumCases(...values) {
  return buildCases(values, ['other', 0]);
}

function allowNull({ valid, invalid }) {
  return { valid: [...valid, null], invalid: invalid.filter(value => value !== null) };
}

const amount = buildRangeCases(1, MAX_AMOUNT_MINOR);
const reserve = buildRangeCases(0, MAX_AMOUNT_MINOR);
const taxRate = buildRangeCases(0, MAX_TAX_RATE_BPS);
const timestamp = buildRangeCases(0, Number.MAX_SAFE_INTEGER);
const flag = buildCases([true, false], [0, 'true']);
const month = buildCases(['2026-01', '2026-12'], ['2026-13', '2026-01-01', 202601]);
const date = buildCases(
  ['0001-01-01', '2028-02-29', '9999-12-31'],
  ['2026-13-01', '2026-01-32', '2026-1-1', '2026-01-01\n', 20260101],
);
const nameText = buildTextCases(MAX_NAME_LENGTH);
const name = { valid: nameText.valid, invalid: [...nameText.invalid, ''] };
const note = buildTextCases(MAX_NOTE_LENGTH);
const styleKey = buildCases(['fast-food', 'a'.repeat(40)], ['', 'Upper', 'a'.repeat(41), 1]);
const reference = allowNull(buildCases(['Id-1', 'a'.repeat(100)], ['', 'a/b', 'a'.repeat(101), 1]));

export const METADATA_CASES = {
  id: { valid: ['Id-1', 'a'.repeat(100)], invalid: ['a b', 'a_b', 'a'.repeat(101)] },
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: allowNull(timestamp),
};

export const SETTING_CASES = {
  currency: buildCases(['BRL'], ['brl', 'BRLX', 986]),
  openingBalanceMinor: buildRangeCases(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR),
  onboardingDate: allowNull(date),
  taxRateBps: taxRate,
  smartTax: flag,
  taxYearStartMonth: allowNull(buildRangeCases(1, 12)),
  emergencyGoalMinor: allowNull(amount),
  emergencyShareBps: buildRangeCases(MIN_EMERGENCY_SHARE_BPS, BPS_PER_UNIT),
  billReminders: flag,
  eveningRecap: flag,
};

export const FIELD_CASES = {
  streams: {
    name,
    icon: styleKey,
    hourlyRateMinor: allowNull(amount),
    taxRateBps: allowNull(taxRate),
    isArchived: flag,
  },
  categories: { name: allowNull(name), icon: styleKey, color: styleKey },
  bills: {
    name,
    amountMinor: amount,
    dueDate: date,
    firstMonth: month,
    anchorDay: buildRangeCases(1, 31),
    repeat: buildEnumCases('none', 'monthly'),
    categoryId: reference,
  },
  expectedPayments: { amountMinor: amount, date, streamId: reference, note },
  releases: {
    kind: buildEnumCases('tax', 'emergency'),
    amountMinor: amount,
    date,
    note,
    affectsBalance: flag,
  },
  adjustments: {
    target: buildEnumCases('balance', 'tax', 'emergency'),
    amountMinor: buildRangeCases(-MAX_ADJUSTMENT_MINOR, MAX_ADJUSTMENT_MINOR),
    date,
  },
  entries: {
    type: buildEnumCases('payment', 'expense'),
    amountMinor: amount,
    date,
    note,
    streamId: reference,
    categoryId: reference,
    hoursHundredths: allowNull(buildRangeCases(MIN_HOURS_HUNDREDTHS, MAX_HOURS_HUNDREDTHS)),
    taxRateSource: allowNull(buildEnumCases('manual', 'smart', 'stream', 'exempt')),
    taxRateBps: taxRate,
    emergencyShareBps: buildRangeCases(0, BPS_PER_UNIT),
    taxReservedMinor: reserve,
    emergencyReservedMinor: reserve,
    affectsBalance: flag,
    billId: reference,
    billMonth: allowNull(month),
  },
};
