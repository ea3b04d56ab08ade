/**
 * Returns a description of each clipped text, word split across lines, text overlap and touch target under 48 points.
 * It runs in the page, so it must not reference anything outside its body.
 */
export function findLayoutDefects() {
  const TOLERANCE_PX = 1;
  const MIN_TARGET_PX = 48;
  const TARGET_SELECTOR = 'button, input, [role=button], [role=radio], [role=tab], [role=slider], [role=link]';
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.querySelector('main');

  function isExposed(element) {
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true]')
    );
  }

  /** One box for each line of the text range, trimmed to the height of its glyphs. */
  function getLineBoxes(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > TOLERANCE_PX)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
  }

  function getAncestors(node) {
    return node.parentElement ? [node.parentElement, ...getAncestors(node.parentElement)] : [];
  }

  function isClippedOnAxis(node, box, overflowProperty, startEdge, endEdge) {
    for (const ancestor of getAncestors(node)) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside =
        box[startEdge] < bounds[startEdge] - TOLERANCE_PX || box[endEdge] > bounds[endEdge] + TOLERANCE_PX;
      if (isOutside && (overflow !== 'visible' || ancestor.matches(TARGET_SELECTOR))) return true;
    }
    return false;
  }

  function intersectBoxes(first, second) {
    return {
      left: Math.max(first.left, second.left),
      right: Math.min(first.right, second.right),
      top: Math.max(first.top, second.top),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  function hasArea({ left, right, top, bottom }) {
    return right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
  }

  function getVisibleBoxes(node) {
    const clipBoxes = getAncestors(node)
      .filter((ancestor) => getComputedStyle(ancestor).overflow !== 'visible')
      .map((ancestor) => ancestor.getBoundingClientRect());
    return getLineBoxes(node)
      .map((box) => clipBoxes.reduce(intersectBoxes, box))
      .filter(hasArea);
  }

  const textNodes = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (walker.currentNode.data.trim() && isExposed(walker.currentNode.parentElement))
      textNodes.push(walker.currentNode);
  }

  const defects = [];
  for (const node of textNodes) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}:%]+/gu)) {
      const boxes = getLineBoxes(node, index, index + word.length);
      if (boxes.length > 1) defects.push(`split word: "${word}" in "${node.data}"`);
      const isClipped = boxes.some(
        (box) =>
          isClippedOnAxis(node, box, 'overflowX', 'left', 'right') ||
          isClippedOnAxis(node, box, 'overflowY', 'top', 'bottom'),
      );
      if (isClipped) defects.push(`clipped: "${node.data}"`);
    }
  }

  const visibleLines = textNodes.flatMap((node) => getVisibleBoxes(node).map((box) => ({ node, box })));
  visibleLines.forEach((line, index) => {
    for (const other of visibleLines.slice(index + 1)) {
      if (hasArea(intersectBoxes(line.box, other.box)))
        defects.push(`overlap: "${line.node.data}" and "${other.node.data}"`);
    }
  });

  for (const target of [...root.querySelectorAll(TARGET_SELECTOR)].filter(isExposed)) {
    const box = target.getBoundingClientRect();
    const name = target.ariaLabel ?? target.textContent;
    if (isClippedOnAxis(target, box, 'overflowX', 'left', 'right')) defects.push(`clipped: "${name}"`);
    if (Math.round(Math.min(box.width, box.height)) < MIN_TARGET_PX)
      defects.push(`small target: "${name}" is ${box.width} x ${box.height}`);
  }
  return [...new Set(defects)];
}
