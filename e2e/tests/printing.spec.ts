import { expect, expectAccessible, saveScreenshots, test } from '../support';

// Stands in for the browser's print dialog, in the frame that holds the receipt.
const FAKE_PRINTER = `window.print = () => {
  if (!top.printerOn) throw new Error('The printer is off');
  top.printed = document.body.textContent;
}`;

test('Acceptance check 11: printer off', async ({ club, openDevice }) => {
  const { branchId } = club;
  await club.api.post('/products', {
    branchId,
    name: 'Cola',
    category: 'drink',
    price: '2.50',
    stock: 5,
  });
  const phone = await openDevice(await club.addStaff(), { path: 'printer' });
  await phone.page.addInitScript(FAKE_PRINTER);
  await phone.tap(/^Print after every sale/);
  await saveScreenshots(phone.page, 'printer');
  await expectAccessible(phone.page);

  await phone.goto('retail');
  await phone.tap(/^Cola/);
  await phone.tap(/^Checkout/);
  await phone.tap('Exact cash £2.50');
  await expect(phone.text('Could not print')).toBeVisible();
  const { items } = await club.api.get(`/sales?branchId=${branchId}`);
  expect(items).toMatchObject([{ receiptNo: 1, total: '2.50' }]);

  await phone.page.reload();
  await phone.page.evaluate('window.printerOn = true');
  await phone.tap(/^(Print|Reprint) receipt/);
  await expect
    .poll(() => phone.page.evaluate('window.printed'))
    .toMatch(/No\. 1.*1 x Cola.*GBP 2\.50/);
});
