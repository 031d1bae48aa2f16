import { expect } from '@playwright/test';
import { getTranslator } from '../../../src/i18n';

// A start can include Vite's first compilation and the writing of a data set.
const START_UP_TIMEOUT_MS = 180_000;
const SCROLL_STEP = 400;
const MAX_SCROLL_OFFSET = 4000;

/**
 * Finds and operates the app's controls. A `key` is a catalogue key and `values`
 * fills its placeholders, so the same steps run in either language. `page` is
 * a Playwright page, or the frame of a framed preview.
 */
export class AppDriver {
  constructor(page, { language, urlParameters }) {
    this.page = page;
    this.language = language;
    this.urlParameters = urlParameters;
    this.t = getTranslator(language);
  }

  /** `dataSet` is `empty`, `sample` or `medium`. */
  async openDataSet(dataSet) {
    const isJapaneseSample = dataSet === 'sample' && this.language === 'ja';
    const query = new URLSearchParams({
      ...this.urlParameters,
      data: isJapaneseSample ? 'sample-ja' : dataSet,
    });
    await this.page.goto(`/?${query}`);
    await this.waitForStartUp();
  }

  async waitForStartUp() {
    await this.getButton('caseForm.newTitle').waitFor({
      timeout: START_UP_TIMEOUT_MS,
    });
  }

  /** Screens lower in the stack stay in the DOM, so hidden matches are skipped. */
  getLiteralText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getText(key, values) {
    return this.getLiteralText(this.t(key, values));
  }

  getControl(role, key, values) {
    const name = this.t(key, values);
    return this.page.getByRole(role, { name, exact: true });
  }

  /** A button whose accessible name, or one of whose lines, is `text`. */
  getLiteralButton(text, scope = this.page) {
    const line = this.page.getByText(text, { exact: true });
    return scope
      .getByRole('button', { name: text, exact: true })
      .or(scope.getByRole('button').filter({ has: line }));
  }

  getButton(key, values) {
    return this.getLiteralButton(this.t(key, values));
  }

  getInput(key) {
    return this.getControl('textbox', key);
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  async pressButton(key, values) {
    await this.getButton(key, values).click();
  }

  /** Presses a button that closes the sheet, and waits until it has closed. */
  async pressSheetButton(key) {
    await this.pressAndWaitUntilHidden(
      this.getLiteralButton(this.t(key), this.getSheet()),
    );
  }

  async pressAndWaitUntilHidden(locator) {
    // A handle, because the next sheet can have a button with the same name.
    const button = await locator.elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  async dismissSheet() {
    await this.pressSheetButton('common.closeSheet');
  }

  /** Doesn't wait for a toast, which may already have timed out. */
  async dismissErrorToast() {
    const toast = this.page.locator('[role="alert"][tabindex="0"]');
    await toast.evaluateAll(elements => elements[0]?.click());
    await expect(toast).toHaveCount(0);
  }

  /** `texts` maps the names in the catalogue's `record.field` to input text. */
  async fillFields(texts) {
    for (const [field, text] of Object.entries(texts)) {
      await this.getInput(`record.field.${field}`).fill(text);
    }
  }

  /** `files` are paths or `{ name, mimeType, buffer }` payloads. */
  async pickFiles(buttonKey, files) {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonKey);
    await (await fileChooserPromise).setFiles(files);
  }

  /** Resolves once nothing has changed or scrolled for four frames. */
  async waitForStableLayout() {
    await this.page.evaluate(async () => {
      let stableFrameCount = 0;
      const resetCount = () => (stableFrameCount = 0);
      const observer = new MutationObserver(resetCount);
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      document.addEventListener('scroll', resetCount, true);
      while (stableFrameCount < 4) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
      }
      observer.disconnect();
      document.removeEventListener('scroll', resetCount, true);
    });
  }

  async setScrollOffset(offset) {
    await this.page.evaluate(scrollTop => {
      for (const element of document.querySelectorAll('#root div')) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop = scrollTop;
        }
      }
    }, offset);
    await this.waitForStableLayout();
  }

  /** Scrolls `locator` to the top. A list mounts a row only near the viewport. */
  async scrollToElement(locator) {
    await this.waitForStableLayout();
    let offset = 0;
    while (offset <= MAX_SCROLL_OFFSET && !(await locator.isVisible())) {
      await this.setScrollOffset(offset);
      offset += SCROLL_STEP;
    }
    await locator.evaluate(element => element.scrollIntoView());
    await this.waitForStableLayout();
  }
}
