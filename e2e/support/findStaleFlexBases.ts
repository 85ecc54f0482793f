import type { Page, ViewportSize } from 'playwright-core';
import { waitUntilIdle } from './previewPage';

declare global {
  interface Window {
    /** Each element's flex basis before the resize. */
    previousFlexBases?: WeakMap<Element, string>;
  }
}

/** Runs in the browser. Records every flex basis, and describes the fixed ones that changed. */
function compareFlexBases(): string[] {
  function isInScrollView(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowY === 'auto' ||
        isInScrollView(element.parentElement))
    );
  }

  function getFlexBasis(element: Element, parent: Element): string {
    const { flexBasis, position } = getComputedStyle(element);
    const isInColumn =
      getComputedStyle(parent).flexDirection.startsWith('column');
    // In a column with no height limit, Yoga measures the content instead.
    if (position === 'absolute' || (isInColumn && isInScrollView(parent))) {
      return 'auto';
    }
    const isRelative = /^[1-9].*%$/.test(flexBasis);
    return isRelative ? `${flexBasis} of ${parent.clientWidth}px` : flexBasis;
  }

  const previousBases = (window.previousFlexBases ??= new WeakMap());
  return Array.from(document.querySelectorAll('body div')).flatMap(element => {
    const basis = getFlexBasis(element, element.parentElement ?? document.body);
    const previousBasis = previousBases.get(element) ?? basis;
    previousBases.set(element, basis);
    return basis === 'auto' || basis === previousBasis
      ? []
      : [
          `"${element.textContent?.slice(0, 40)}": ${previousBasis} became ${basis}`,
        ];
  });
}

/**
 * Resizes `page` through `viewports`, and describes each mounted view that gets
 * another fixed flex basis. A browser applies the new basis, but the phone's
 * Yoga keeps the one that it computed before.
 */
export async function findStaleFlexBases(
  page: Page,
  viewports: readonly ViewportSize[],
): Promise<string[]> {
  const descriptions = await page.evaluate(compareFlexBases);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await waitUntilIdle(page);
    descriptions.push(...(await page.evaluate(compareFlexBases)));
  }
  return descriptions;
}
