import { getButton, pressButtons } from './support/actions';
import { capturePrintedHtml } from './support/files';
import { expect, test } from './support/test';

function getDrawing(page) {
  return page.getByRole('img', { name: /^Drawing of B2/ });
}

/** The box of one label of the drawing, which shows where the drawing is and how large. */
function getLabelBox(page, layerIndex = 0) {
  return getDrawing(page).getByText('2× Ø14').nth(layerIndex).boundingBox();
}

async function getCenter(page) {
  const { x, y, width, height } = await getDrawing(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves fingers sideways. Each is `[start, end]`, in pixels from the centre of the drawing. */
async function moveFingers(page, fingers) {
  const stepCount = 12;
  const { x, y } = await getCenter(page);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([start, end], id) => ({
        id,
        x: x + start + ((end - start) * step) / stepCount,
        y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Open example');
  await getButton(page, /B2/).first().click();
  await expect(getDrawing(page)).toBeVisible();
});

test('a pinch enlarges the drawing', async ({ page }) => {
  const { width } = await getLabelBox(page);
  await moveFingers(page, [
    [-20, -140],
    [20, 140],
  ]);
  await expect.poll(async () => (await getLabelBox(page)).width).toBeGreaterThan(2 * width);
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  const { x, y } = await getCenter(page);
  await page.mouse.dblclick(x, y);
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await page.mouse.dblclick(x, y);
  await expect(getButton(page, 'Zoom out')).toBeDisabled();
});

test('a drag moves the zoomed drawing, and its sharp layer follows', async ({ page }) => {
  const { width } = await getLabelBox(page);
  await pressButtons(page, 'Zoom in');
  await expect.poll(async () => (await getLabelBox(page)).width).toBeGreaterThan(1.9 * width);
  const { x } = await getLabelBox(page);
  await moveFingers(page, [[-60, 60]]);
  await expect.poll(async () => (await getLabelBox(page)).x).toBeGreaterThan(x + 60);
  await expect
    .poll(async () => Math.abs((await getLabelBox(page, 1)).x - (await getLabelBox(page)).x))
    .toBeLessThan(2);
});

test('full screen fills a landscape display', async ({ page }) => {
  await pressButtons(page, 'Full screen');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await getDrawing(page).boundingBox())?.width).toBe(844);
  await expect(getButton(page, 'Exit full screen')).toBeInViewport({ ratio: 1 });
});

test('Print all sheets prints the pages that it announced', async ({ page }) => {
  await pressButtons(page, 'Print all sheets');
  const html = await capturePrintedHtml(page, () => pressButtons(page, 'Print 6 pages'));
  expect(html.match(/class="page"/g)).toHaveLength(6);
});
