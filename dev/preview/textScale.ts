import { switches } from './switches';

/** A browser has no setting for text size that the app could read, so this enlarges its styles. */
export function applyTextScale(): void {
  const { textScale } = switches.getState();
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * textScale}px`);
    }
  }
}
