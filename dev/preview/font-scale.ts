import { Dimensions, type TextProps } from 'react-native';

/** The parts of React's private node type that lead from an element to its components' props. */
type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** react-native-web marks each Text and TextInput with `dir`, and renders a nested Text as a span. */
const TEXT_SELECTOR = '[dir], [dir] > span';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

function getFiber(element: Element): Fiber | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  return entry?.[1] ?? null;
}

/** react-native-web drops both props before the DOM, so they are read from the React tree. */
function getMaxScale(element: Element): number {
  for (let fiber = getFiber(element); fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates a phone's text size setting. A Text keeps the size with which it was mounted. */
export function emulateFontScale(fontScale: number): void {
  // Each resize resets it to 1.
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    for (const element of elements) {
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const style = getComputedStyle(element);
      // A nested Text without a size of its own inherits the scaled one.
      if (element.tagName === 'SPAN' && !element.style.fontSize) continue;
      for (const property of SCALED_PROPERTIES) {
        const size = parseFloat(style.getPropertyValue(property));
        if (size) element.style.setProperty(property, `${size * scale}px`);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
