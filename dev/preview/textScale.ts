import { MAX_FONT_SIZE } from '@/constants/text/variants';
import { switches } from './switches';

/** The app's own limit on titles. Its tighter one on text over the map cannot be seen from here. */
const LIMITS = { 'font-size': `${MAX_FONT_SIZE}px`, 'line-height': '1.4em' };

/** A browser has no setting for text size that the app could read, so this enlarges its styles. */
export function applyTextScale(): void {
  const { textScale } = switches.getState();
  if (textScale === 1) return;

  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const [property, limit] of Object.entries(LIMITS)) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px'))
        style.setProperty(property, `min(${value} * ${textScale}, ${limit})`);
    }
  }
}
