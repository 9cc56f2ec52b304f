import { DARK_THEME } from '../darkTheme';
import { LIGHT_THEME } from '../lightTheme';

const TONES = ['primary', 'closed', 'open', 'caution', 'neutral'];

/** WCAG's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

function textAndGroundPairs(theme) {
  const tones = TONES.map((tone) => theme[tone]);
  const grounds = [theme.background, theme.surface, ...tones.map(({ soft }) => soft)];
  return [
    ...grounds.flatMap((ground) => [
      [theme.text, ground],
      [theme.mutedText, ground],
    ]),
    ...tones.flatMap(({ strong, soft }) => [
      [strong, soft],
      [strong, theme.surface],
      [theme.onStrong, strong],
    ]),
    [theme.onInverse, theme.inverse],
    [theme.actionOnInverse, theme.inverse],
  ];
}

it.each([LIGHT_THEME, DARK_THEME])('keeps all $scheme text at a contrast of 4.5 to 1', (theme) => {
  expect(textAndGroundPairs(theme).filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
