/** Runs in the page. Returns a description of each target under 48 dp and each text that is clipped or under 14 sp. */
export function findLayoutFaults(): string[] {
  const faults: string[] = [];
  const roles = ['button', 'switch', 'radio', 'checkbox', 'tab', 'slider', 'link'];
  for (const control of document.querySelectorAll(
    `${roles.map((role) => `[role=${role}]`)}, input, textarea`,
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 47.5) {
      faults.push(`Target "${control.ariaLabel}" is ${width} x ${height}`);
    }
  }

  const isClipped = (element: Element, text: DOMRect, lineSlack: number): boolean => {
    let canScroll = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const box = ancestor.getBoundingClientRect();
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      canScroll ||= overflowY === 'auto';
      if (overflowX !== 'visible' && (text.left < box.left - 1 || text.right > box.right + 1)) return true;
      const exceedsHeight = text.top + lineSlack < box.top || text.bottom - lineSlack > box.bottom;
      if (overflowY === 'hidden' && !canScroll && exceedsHeight) return true;
    }
    return false;
  };

  // The spaces between words can hang past the end of a line.
  const measureWords = (node: Node): DOMRect[] => {
    if (!(node instanceof Text)) return [];
    const boxes = [...node.data.matchAll(/\S+/g)].map((match) => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return range.getBoundingClientRect();
    });
    return boxes.filter(({ width }) => width > 0);
  };

  for (const element of document.querySelectorAll('[dir=auto]')) {
    if (element.closest('nav[aria-hidden=true]')) continue;
    const words = [...element.childNodes].flatMap(measureWords);
    if (words.length === 0) continue;
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    if (fontSize < 14) faults.push(`Text "${element.textContent}" has size ${fontSize}`);
    // A line box is taller than its glyphs.
    if (words.some((word) => isClipped(element, word, fontSize * 0.3))) {
      faults.push(`Text "${element.textContent}" is clipped`);
    }
  }
  return faults;
}
