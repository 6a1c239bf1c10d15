// Each function runs in the page, so it can use nothing outside its own body. Each returns an array
// of problem descriptions.

/** React Native Web clips overflow instead of scrolling it, so each box is compared with its parent. */
export function findHorizontalOverflow() {
  const TOLERANCE_PX = 1;

  function isOverflowing(element) {
    const style = window.getComputedStyle(element);
    const parentStyle = window.getComputedStyle(element.parentElement);
    const isScrolled = ['auto', 'scroll'].includes(parentStyle.overflowX);
    const isOutOfFlow =
      ['absolute', 'fixed'].includes(style.position) || style.transform !== 'none';
    if (isScrolled || isOutOfFlow || parentStyle.display === 'contents') return false;
    // Nested text wraps with its parent, but its box includes the space that hangs past a line's end.
    if (style.display === 'inline') return false;

    const box = element.getBoundingClientRect();
    const parentBox = element.parentElement.getBoundingClientRect();
    // A negative margin extends a box on purpose.
    const left = box.left - Math.min(0, parseFloat(style.marginLeft));
    const right = box.right + Math.min(0, parseFloat(style.marginRight));
    return (
      box.width > 0 &&
      (left < parentBox.left - TOLERANCE_PX || right > parentBox.right + TOLERANCE_PX)
    );
  }

  return [...document.body.querySelectorAll(':not(svg *)')]
    .filter((element) => element.checkVisibility() && isOverflowing(element))
    .map((element) => `overflow: ${(element.textContent || element.outerHTML).slice(0, 80)}`);
}

/** Finds words and amounts that wrap in the middle because their box is too narrow. */
export function findSplitWords() {
  const WORD_PATTERN = /TSh\s[\d,]*\d|\d[\d,]*\d|\p{L}{2,}/gu;
  const problems = [];
  const walker = document.createTreeWalker(document.body, window.NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) problems.push(`split word: ${word}`);
    }
  }
  return problems;
}

/** Finds keys under `namespaces`, unfilled placeholders and missing values, in text and in labels. */
export function findUntranslatedText(namespaces) {
  const keyPattern = `(?<![\\w@.])(${namespaces.join('|')})\\.[a-zA-Z][\\w.]*`;
  const pattern = new RegExp(`${keyPattern}|\\{\\{.*|\\b(undefined|null|NaN)\\b|\\[object`, 'g');
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(
    (element) => [element.ariaLabel, element.placeholder],
  );
  const matches = [document.body.innerText, ...labels].join('\n').match(pattern) ?? [];
  return matches.map((match) => `untranslated: ${match}`);
}

/** Requires axe-core's source to have been evaluated in the page. */
export async function findAccessibilityViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}
