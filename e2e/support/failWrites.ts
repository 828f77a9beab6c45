import type { Page } from '@playwright/test';

/** Makes the page's storage full. Resolves to a function that frees it again. */
export async function failWrites(page: Page): Promise<() => Promise<void>> {
  const storage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('No room.', 'QuotaExceededError');
    };
    return { setItem };
  });
  return () =>
    storage.evaluate(working => void Object.assign(Storage.prototype, working));
}
