import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileSharing } from '../../../src/platform/device/fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function shareAndDecode(content) {
  await fileSharing.shareCsv('entries.csv', content);
  const base64 = Share.open.mock.lastCall[0].url.replace('data:text/csv;base64,', '');
  return Buffer.from(base64, 'base64').toString('utf8');
}

afterEach(() => jest.restoreAllMocks());

test('the file is UTF-8', async () => {
  const content = '\uFEFFCafé,किराया,₹,🚕\r\n';
  expect(await shareAndDecode(content)).toBe(content);
});

test('a file of 50,000 rows is complete', async () => {
  const content = '2027-01-10,expense,1234.50,Alimentação\r\n'.repeat(50_000);
  expect((await shareAndDecode(content)) === content).toBe(true);
});

test.each([
  ['ios', 'entries.csv'],
  ['android', 'entries'],
])('on %s the library receives the file name %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  await fileSharing.shareCsv('entries.csv', 'date');
  expect(Share.open.mock.lastCall[0].filename).toBe(expected);
});
