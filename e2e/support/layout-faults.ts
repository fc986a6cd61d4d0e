/** Runs in the page. Lists text that is cut short, broken within a word, outside its box or loose. */
export function findLayoutFaults(): string[] {
  const SLACK = 2;
  const CONTROLS = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const faults = new Set<string>();

  function rectsOf(node: Node, start: number, end: number) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  /** The boxes around an element, as far out as a row that scrolls sideways. */
  function boxesAround(element: Element) {
    const boxes: DOMRect[] = [];
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, position } = getComputedStyle(box);
      if (overflowX === 'auto') break;
      if (box.clientWidth > 0) boxes.push(box.getBoundingClientRect());
      if (position === 'absolute' || position === 'fixed') break;
    }
    return boxes;
  }

  function checkText(text: Element) {
    const words = text.textContent.slice(0, 60);
    const isHidden = getComputedStyle(text).overflow !== 'visible';
    const excess = Math.max(
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight - SLACK,
    );
    if (isHidden && excess > 0) faults.add(`cut short: ${words}`);

    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const node = nodes.currentNode;
      // Web addresses and certificate numbers break where they must.
      if (/^(https?|URN):/.test(node.textContent!)) continue;
      // A soft hyphen ends a word here.
      for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{N}:]+/gu)) {
        // Invented surnames differ from run to run, and no rule hyphenates Latin letters.
        if (word.endsWith('yan')) continue;
        const [first] = rectsOf(node, index, index + 1).slice(-1);
        const [last] = rectsOf(node, index + word.length - 1, index + word.length);
        if (first && last && last.top > first.top + first.height / 2)
          faults.add(`broken word: ${word}`);
      }
    }
  }

  function checkPlace(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    // A control may reach into the padding around it, to be a larger target.
    const slack = element.matches(CONTROLS) ? 12 : SLACK;
    if (boxesAround(element).some((box) => left < box.left - slack || right > box.right + slack))
      faults.add(`outside its box: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`);
  }

  for (const element of document.querySelectorAll(`[dir=auto]:not(input, textarea), ${CONTROLS}`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    if (element.clientWidth <= 1) continue;
    if (!element.matches(CONTROLS)) checkText(element);
    checkPlace(element);
  }
  // A browser shows a string that is in no Text, but on a phone it is an error.
  for (const view of document.querySelectorAll('#root div, #root ~ div div')) {
    const loose = [...view.childNodes].find((node) => node instanceof Text);
    if (loose && !view.closest('[dir=auto]')) faults.add(`outside a Text: "${loose.data}"`);
  }
  for (const box of document.querySelectorAll('[role=dialog] div')) {
    if (box.scrollTop > 0 && getComputedStyle(box).overflowY === 'hidden')
      faults.add('a sheet has scrolled out of place');
  }
  return [...faults];
}
