/**
 * Runs in the page. Finds what axe-core does not look for: raw keys, targets
 * too small for a thumb, broken words, and text pushed off the screen.
 */
export function findFlaws() {
  const onShow = selector =>
    [...document.querySelectorAll(selector)].filter(
      each => each.checkVisibility() && !each.closest('[aria-hidden="true"]'),
    );
  const nameOf = each => (each.ariaLabel ?? each.textContent).slice(0, 60);
  const slides = each =>
    each &&
    (/auto|scroll/.test(getComputedStyle(each).overflowX) ||
      slides(each.parentElement));
  const texts = onShow('[dir="auto"][style*="Inter-"]');

  const raw = /{{|\bundefined\b|\bNaN\b|\[object|^[a-z]\w+([.:]\w+)+$/;
  const isOffScreen = each => {
    const { left, right } = each.getBoundingClientRect();
    return (
      (left < -1 || right > innerWidth + 1) &&
      !slides(each) &&
      !each.closest('[role="group"]:has(canvas)')
    );
  };
  const brokenWords = each =>
    [...each.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/[\p{L}\p{Sc}\d.,@\u00A0\u202F]+/gu)].filter(
          word => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            const lines = [...range.getClientRects()].map(({ top }) => top);
            // Anything longer is an id or an address, which has to break somewhere.
            return word[0].length <= 20 && new Set(lines).size > 1;
          },
        ),
      );
  const isSmall = each => each.getBoundingClientRect().height < 43.5;
  const controls = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map(
    role => `[role="${role}"]`,
  );

  return [
    ...texts
      .filter(each => raw.test(each.textContent))
      .map(each => `raw text: ${nameOf(each)}`),
    ...texts.filter(isOffScreen).map(each => `off the screen: ${nameOf(each)}`),
    ...texts.flatMap(brokenWords).map(word => `broken word: ${word}`),
    ...onShow(controls.join())
      .filter(isSmall)
      .map(each => `small target: ${nameOf(each)}`),
  ];
}
