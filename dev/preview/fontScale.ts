import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the font scaling props, so they are read from the element's Text component. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
  let fiber: Fiber | null = Reflect.get(element, fiberKey);
  for (let depth = 0; fiber && depth < 5; depth += 1, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the phone's font size setting, which a browser does not have. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const scaleNewText = (): void => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  };
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
