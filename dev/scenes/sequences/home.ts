import {
  cancelDialog,
  closeScreen,
  discardForm,
  fillField,
  goBack,
  grantPremium,
  openRunway,
  openSettings,
  openTab,
  pickDate,
  saveExpense,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence, Step } from '../types';

const reserves: SceneSequence = {
  name: 'home and reserves',
  accounts: ['premium', 'extreme'],
  scenes: {
    home: [],
    'breakdown-safe-to-spend': [tapControl('common.showBreakdownFor')],
    'breakdown-balance': [tapControl('breakdown.terms.balance')],
    'balance-check': [
      tapControl('breakdown.links.balance'),
      fillField('reserves.balanceCheck.actual', '9000'),
    ],
    'discard-dialog': [closeScreen],
    'tax-reserve': [
      tapControl('common.discardDialog.confirm'),
      tapControl('home.taxHeld'),
      tapControl('breakdown.links.tax'),
    ],
    'release-form': [tapControl('reserves.tax.release'), fillField('common.amount', '5000')],
    'emergency-reserve': [...discardForm, goBack, tapControl('breakdown.links.emergency')],
    'transfer-form': [tapControl('reserves.transfer.title'), fillField('common.amount', '250')],
    'release-edit': [...discardForm, tapControl('reserves.release.titles.emergency')],
    'release-delete-dialog': [tapControl('common.delete')],
    'breakdown-months-to-go': [
      cancelDialog,
      closeScreen,
      goBack,
      tapControl('home.emergency.title'),
    ],
    'breakdown-bills': [closeScreen, tapControl('home.billsDue')],
  },
};

const entryForm: SceneSequence = {
  name: 'entry form',
  accounts: ['premium', 'extreme'],
  scenes: {
    'entry-edit': [tapControl(/^Harbor Studio/)],
    'delete-dialog': [tapControl('common.delete')],
    'entry-expense': [
      cancelDialog,
      closeScreen,
      tapControl('app.addEntry'),
      fillField('common.amount', '54,20'),
      selectOption('entry.defaultCategories.groceries'),
    ],
    'entry-error': [fillField('common.amount', '12,5,0'), tapControl('entry.save.expense')],
    'entry-payment': [
      selectOption('entry.types.payment'),
      selectOption(/^Harbor Studio/),
      fillField('entry.hours', '12'),
    ],
    'breakdown-take-home': [tapControl('moneyFields.allocation.spendable')],
    'entry-hours-error': [
      closeScreen,
      tapControl('entry.noTax', 'switch'),
      fillField('entry.hours', '30'),
      tapControl('entry.save.payment'),
    ],
    'saved-toast': [
      tapControl('entry.noTax', 'switch'),
      fillField('entry.hours', '12'),
      tapControl('entry.save.payment'),
      waitForText('entry.saved.payment'),
    ],
  },
};

const reports: SceneSequence = {
  name: 'calendar and runway',
  accounts: ['premium', 'extreme'],
  scenes: {
    calendar: [openTab('Calendar'), waitForText('calendar.addEntry')],
    'calendar-next-month': [tapControl('calendar.nextMonth')],
    runway: openRunway,
    'breakdown-runway': [tapControl('runway.lastsUntil')],
    'breakdown-steady-pay': [closeScreen, tapControl('runway.salary.caption')],
    'breakdown-forecast': [closeScreen, tapControl('runway.forecast.withExpected')],
    'tax-summary': [closeScreen, tapControl('runway.features.taxSummary.title')],
    'tax-year-sheet': [tapControl('taxSummary.startMonth.row')],
  },
};

/** Selects a day of the visible month. */
function selectDay(dayOfMonth: number): Step {
  return ({ page }) =>
    page
      .getByRole('radio')
      .filter({ has: page.getByText(String(dayOfMonth), { exact: true }) })
      .click();
}

const otherPeriods: SceneSequence = {
  name: 'other days and ranges',
  accounts: ['premium'],
  scenes: {
    'calendar-late-payment': [openTab('Calendar'), selectDay(18), waitForText(/Invoice 42/)],
    'calendar-future-bill': [selectDay(26), waitForText(/^Design software/)],
    'calendar-adjustment': [
      tapControl('calendar.previousMonth'),
      selectDay(14),
      waitForText('reserves.adjustment.titles.balance'),
    ],
    'adjustment-delete-dialog': [tapControl('reserves.adjustment.titles.balance')],
    'runway-longest-ranges': [
      cancelDialog,
      ...openRunway,
      selectOption(/^12 /),
      selectOption(/^90 /),
      tapControl('runway.categories.expand'),
    ],
    'breakdown-category': [tapControl('entry.defaultCategories.housing')],
    'tax-summary-previous-year': [
      closeScreen,
      tapControl('runway.features.taxSummary.title'),
      tapControl('taxSummary.previousYear'),
    ],
  },
};

const shortHistory: SceneSequence = {
  name: 'short history',
  accounts: ['empty'],
  scenes: {
    'breakdown-no-result': [...openRunway, tapControl('runway.lastsUntil')],
    'tax-reserve-empty': [
      closeScreen,
      openTab('Home'),
      tapControl('home.taxHeld'),
      tapControl('breakdown.links.tax'),
    ],
    'release-uncovered': [tapControl('reserves.tax.release'), fillField('common.amount', '1200')],
    'transfer-error': [
      ...discardForm,
      tapControl('reserves.transfer.title'),
      selectOption('reserves.transfer.directions.out'),
      fillField('common.amount', '50'),
      tapControl('reserves.transfer.save.out'),
    ],
    'balance-check-blank': [
      ...discardForm,
      goBack,
      tapControl('home.openingBalance'),
      tapControl('breakdown.links.balance'),
    ],
    'balance-check-equal': [fillField('reserves.balanceCheck.actual', '1000')],
    'balance-check-overdrawn': [tapControl('moneyFields.overdrawn', 'switch')],
    'home-quiet-toast': [
      ...discardForm,
      tapControl('home.empty.action'),
      fillField('common.amount', '5000'),
      ...pickDate('2026-10-01'),
      tapControl('entry.save.payment'),
      tapControl('entry.alreadyInBalance.no'),
      waitForText('entry.savedHidden'),
    ],
    'entries-locked': [openTab('Activity'), waitForText('activity.locked.title')],
    'emergency-reserve-funded': [
      openTab('Home'),
      tapControl('breakdown.links.emergency'),
      tapControl('reserves.transfer.title'),
      tapControl('reserves.shortcuts.in'),
      tapControl('reserves.transfer.save.in'),
      waitForText('reserves.emergency.refills'),
    ],
    'home-funded': [goBack, ...saveExpense],
  },
};

const firstDay: SceneSequence = {
  name: 'first day with premium',
  accounts: ['empty'],
  scenes: {
    'runway-short-history': [
      grantPremium,
      ...saveExpense,
      ...openRunway,
      waitForText('runway.categories.noAverage'),
    ],
    'entry-smart-tax-fallback': [
      openTab('Home'),
      openSettings,
      tapControl('settings.smartTax.title'),
      tapControl('settings.smartTax.toggle', 'switch'),
      goBack,
      goBack,
      tapControl('app.addEntry'),
      selectOption('entry.types.payment'),
      fillField('common.amount', '400'),
      waitForText('entry.smartTaxFallback'),
    ],
    'emergency-reserve-too-early': [
      tapControl('entry.save.payment'),
      tapControl('breakdown.links.emergency'),
    ],
    'emergency-reserve-no-goal': [
      tapControl('reserves.emergency.settings'),
      tapControl('settings.emergency.remove'),
      tapControl('settings.emergency.remove'),
      waitForText('reserves.emergency.noGoalTitle'),
    ],
  },
};

export const HOME_SEQUENCES = [reserves, entryForm, reports, otherPeriods, shortHistory, firstDay];
