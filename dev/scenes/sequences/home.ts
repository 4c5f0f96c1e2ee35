import {
  cancelDialog,
  closeScreen,
  discardForm,
  fillField,
  goBack,
  openRunway,
  openTab,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence } from '../types';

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
    'release-form': [tapControl('reserves.tax.release'), tapControl('reserves.shortcuts.out')],
    'emergency-reserve': [...discardForm, goBack, tapControl('breakdown.links.emergency')],
    'transfer-form': [tapControl('reserves.transfer.title'), fillField('common.amount', '250')],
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
    'saved-toast': [
      closeScreen,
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
    'tax-summary': [closeScreen, tapControl('runway.features.taxSummary.title')],
    'tax-year-sheet': [tapControl('taxSummary.startMonth.row')],
  },
};

export const HOME_SEQUENCES = [reserves, entryForm, reports];
