/** Runs in the browser. Describes each visible element that breaks a layout rule. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const MAX_TEXT_WIDTH = 640;
  const root = document.querySelector("[aria-modal]") ?? document.body;
  const faults = [];
  const selectVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );

  for (const control of selectVisible(
    "[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input, textarea",
  )) {
    const name = control.getAttribute("aria-label");
    if (!name) faults.push(`Control has no name: ${control.textContent}`);
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE) {
      faults.push(`Target is too small: ${name}`);
    }
  }

  for (const text of selectVisible("[dir=auto]:not(input, textarea)")) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const box = text.getBoundingClientRect();
    const parentBox = text.parentElement.getBoundingClientRect();
    const isOutsideWindow = box.left < 0 || box.right > window.innerWidth;
    const isOutsideParent = box.right > parentBox.right + 1 || box.bottom > parentBox.bottom + 2;
    const isClipped = text.scrollWidth > text.clientWidth + 1;
    if (isOutsideWindow || isOutsideParent || isClipped) {
      faults.push(`Text overflows: ${text.textContent}`);
    }
    if (range.getBoundingClientRect().width > MAX_TEXT_WIDTH)
      faults.push(`Line is too long: ${text.textContent}`);
  }

  for (const scroller of selectVisible("div")) {
    const isScrollable =
      getComputedStyle(scroller).overflowY === "auto" &&
      scroller.scrollHeight > scroller.clientHeight + 1;
    if (root === document.body && isScrollable && scroller.clientHeight < window.innerHeight / 2) {
      faults.push(`Less than half of the window scrolls: ${scroller.clientHeight} px`);
    }
  }
  return faults;
}
