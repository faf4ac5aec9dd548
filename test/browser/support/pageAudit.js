import axe from "axe-core";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const CONTROL_SELECTOR = "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=slider]";
const MIN_TARGET_SIZE = 44;

export async function listAxeViolations(page) {
  if (!(await page.evaluate(() => Boolean(window.axe)))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ["violations"] });
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
  }, WCAG_TAGS);
}

// Lists the controls that are unnamed or too small.
export function listControlDefects(page) {
  const controls = page.locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden=true] *)`).filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { ariaLabel, offsetWidth, offsetHeight } = element;
        if (!ariaLabel) return [`unnamed control: ${element.outerHTML.slice(0, 160)}`];
        return Math.min(offsetWidth, offsetHeight) < minSize ? [`${offsetWidth} x ${offsetHeight} target: ${ariaLabel}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

// Lists the text and controls that extend past either side of the window.
export function listOverflowingElements(page) {
  return page.evaluate((controlSelector) => {
    return [...document.querySelectorAll(`[dir=auto], ${controlSelector}`)].flatMap((element) => {
      const { left, width } = element.getBoundingClientRect();
      const contentWidth = element.matches("input") ? width : Math.max(width, element.scrollWidth);
      return left < -1 || left + contentWidth > window.innerWidth + 1 ? [`overflow: ${element.ariaLabel ?? element.textContent}`] : [];
    });
  }, CONTROL_SELECTOR);
}
