import type { Page } from '@playwright/test';

const TAP_MS = 280;
const KEYSTROKE_MS = 45;

const OVERLAY_STYLES = `
  #root { height: calc(100% - 84px) }
  body::after {
    content: attr(data-caption); position: fixed; inset: auto 0 0; height: 84px; padding: 0 24px;
    display: grid; place-items: center; text-align: center; background: #171C24; color: #F4F6F8;
    font: 19px/25px IBMPlexSans_500Medium;
  }
  [data-tapped] { outline: 4px solid #FF7A1A; outline-offset: -2px; filter: brightness(0.92) }`;

/** Uses the app at a pace that a viewer can follow, above a strip of captions. */
export interface Presenter {
  showCaption: (caption: string, durationMs?: number) => Promise<void>;
  tapButtons: (...names: (string | RegExp)[]) => Promise<void>;
  typeText: (label: string, text: string) => Promise<void>;
}

export async function createPresenter(page: Page): Promise<Presenter> {
  await page.addStyleTag({ content: OVERLAY_STYLES });
  return {
    async showCaption(caption, durationMs = 0) {
      await page.evaluate((text) => (document.body.dataset.caption = text), caption);
      await page.waitForTimeout(durationMs);
    },

    async tapButtons(...names) {
      for (const name of names) {
        const button = page.getByRole('button', { name, exact: true, disabled: false }).first();
        await button.evaluate(async (element: HTMLElement, durationMs) => {
          element.dataset.tapped = '';
          await new Promise((resolve) => setTimeout(resolve, durationMs));
          delete element.dataset.tapped;
          element.click();
        }, TAP_MS);
      }
    },

    async typeText(label, text) {
      const field = page.getByRole('textbox', { name: label, exact: true });
      await field.pressSequentially(text, { delay: KEYSTROKE_MS });
    },
  };
}
