import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import axe from 'axe-core';
import { retry } from 'es-toolkit/function';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { DEMO_LOGIN } from '@/dev/settings';
import { launchChromium } from '@/test/support/chromium';

// These tests drive `npm run dev` in Chromium, and a locator that finds no element fails them.

const PREVIEW_URL = 'http://localhost:8081';
const BUNDLE_TIMEOUT_MS = 600_000;

let devProcess;
let browser;

before(async () => {
  devProcess = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    devProcess.stdout.on('data', (output) => String(output).includes('Test login') && resolve());
    devProcess.on('exit', () =>
      reject(new Error('`npm run dev` exited. Its ports may be in use.')),
    );
  });
  await retry(() => fetch(`${PREVIEW_URL}/status`), { retries: 120, delay: 1000 });
  // `slowMo` keeps `useTapGuard` from reading two consecutive clicks as a double tap.
  browser = await launchChromium({ slowMo: 550 });
});

after(async () => {
  await browser?.close();
  if (devProcess.exitCode !== null) return;
  // A negative pid sends SIGINT to the whole process group, as Ctrl-C does.
  process.kill(-devProcess.pid, 'SIGINT');
  await once(devProcess, 'close');
});

async function openPreview() {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-US' });
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
  const getControl = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  return {
    page,
    uncaughtErrors,
    getControl,
    async pressControls(...labels) {
      for (const label of labels) await getControl(label).click();
    },
    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await getControl(label).fill(text);
    },
  };
}

test('a new owner gets from sign-up to the push composer', async () => {
  const { page, uncaughtErrors, getControl, pressControls, fillFields } = await openPreview();

  await pressControls('Create an account');
  await getControl('Sign up').waitFor();
  await fillFields({ 'E-mail': 'new-owner@example.com', Password: 'correct horse' });
  await pressControls('Sign up');

  await fillFields({ 'Restaurant name': 'Cedar Grill', Phone: '020 7946 0000' });
  await pressControls('Next');
  await fillFields({ 'Search for your address': 'London' });
  await pressControls('12 Market Street, London', 'Next');
  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await pressControls('Logo: Library');
  await getControl('Logo: Remove').waitFor();
  await pressControls('Save', 'Menu tab', 'Add item');

  await fillFields({ Name: 'Lamb Kofta', Price: '12.50', 'New category': 'Grill' });
  await pressControls('Save');
  await page.getByText('$12.50').waitFor();

  await pressControls('Promotions tab', 'Add offer');
  await fillFields({ Title: 'Lunch deal', Discount: '20' });
  await pressControls('Send push to followers', 'Publish');
  await page.getByText('Nobody follows your restaurant yet').waitFor();

  await page.goto(PREVIEW_URL);
  await page
    .locator('img[src*="/getImage/"]')
    .first()
    .evaluate((logo) => logo.decode());

  assert.deepEqual(uncaughtErrors, []);
});

async function openDemoRestaurant() {
  const preview = await openPreview();
  await preview.pressControls('I already have an account');
  await preview.fillFields({ 'E-mail': DEMO_LOGIN.email, Password: DEMO_LOGIN.password });
  await preview.pressControls('Sign in');
  return preview;
}

async function readQrCode(locator) {
  const { data, info } = await sharp(await locator.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('the demo restaurant pushes an offer and sees the counts', async () => {
  const { page, uncaughtErrors, getControl, pressControls } = await openDemoRestaurant();
  // "Send anyway" appears only during `QUIET_HOURS` in the demo restaurant's time zone.
  await page.addLocatorHandler(getControl('Send anyway'), (button) => button.click());

  await pressControls('Promotions tab', 'Mezze week', 'Promote', 'Send');
  await getControl('Sent: 245').waitFor();
  await getControl('Failed: 3').waitFor();

  assert.deepEqual(uncaughtErrors, []);
});

test('the public page', async (context) => {
  const { page, getControl, pressControls, fillFields } = await openDemoRestaurant();
  await pressControls('Profile tab', 'Share your restaurant', 'Public page');
  const dinerPage = await browser.newPage({ viewport: page.viewportSize() });
  await dinerPage.goto(await readQrCode(getControl('QR code of your page')));
  const getDish = (name) =>
    dinerPage.getByRole('listitem').filter({ has: dinerPage.getByRole('heading', { name }) });
  await getDish('Baklava').waitFor();

  await context.test('has no WCAG AA violation that axe detects', async () => {
    await dinerPage.evaluate(axe.source);
    const { violations } = await dinerPage.evaluate(() =>
      window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'] }),
    );

    assert.deepEqual(
      violations.map(({ id }) => id),
      [],
    );
  });

  await context.test('shows a new price and omits a sold-out dish', async () => {
    await pressControls('Back', 'Menu tab', 'Baklava available');
    await page.getByRole('button', { name: 'Lamb Kofta' }).click();
    await fillFields({ Price: '14' });
    await pressControls('Save');
    await page.getByText('Lamb Kofta saved').waitFor();

    // The function caches the records for 4 seconds, so the page is reloaded until they expire.
    const deadline = Date.now() + 30_000;
    while (Date.now() < deadline && !(await getDish('Lamb Kofta').innerText()).includes('£14.00')) {
      await dinerPage.reload();
    }

    assert.match(await getDish('Lamb Kofta').innerText(), /£14\.00/);
    assert.equal(await getDish('Baklava').count(), 0);
  });
});
