import assert from 'node:assert/strict';
import { test } from 'node:test';
import { darkPalette, fixedColors, lightPalette } from '../../frontend/src/theme/palettes.js';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const parseHex = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));

/** The hex colour that results from painting an `rgba(…)` overlay on a hex background. */
function blendColors(overlay, background) {
  const [red, green, blue, alpha] = overlay.match(/[\d.]+/g).map(Number);
  const channels = parseHex(background).map((channel, index) =>
    Math.round([red, green, blue][index] * alpha + channel * (1 - alpha)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function getLuminance(color) {
  const [red, green, blue] = parseHex(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function assertContrast(foreground, backgrounds, minContrast = MIN_TEXT_CONTRAST) {
  for (const background of backgrounds) {
    const contrast = getContrast(foreground, background);
    assert.ok(
      contrast >= minContrast,
      `${foreground} on ${background} has a contrast of ${contrast.toFixed(2)}`,
    );
  }
}

test('getContrast gives 21 for black on white, and 4.54 for #767676 on white', () => {
  assert.equal(getContrast('#000000', '#FFFFFF').toFixed(2), '21.00');
  assert.equal(getContrast('#767676', '#FFFFFF').toFixed(2), '4.54');
});

for (const [scheme, { colors, tones }] of Object.entries({ light: lightPalette, dark: darkPalette })) {
  const surfaces = [colors.page, colors.surface, colors.inset];
  const tints = Object.values(tones).map((tone) => tone.tint);
  const solids = Object.values(tones).map((tone) => tone.solid);

  test(`${scheme}: plain and muted text reach 4.5:1 on every surface and tint`, () => {
    assertContrast(colors.text, [...surfaces, ...tints]);
    assertContrast(colors.muted, [...surfaces, ...tints]);
  });

  test(`${scheme}: each tone's text reaches 4.5:1 on every surface and on its own tint`, () => {
    for (const { ink, tint } of Object.values(tones)) assertContrast(ink, [...surfaces, tint]);
  });

  test(`${scheme}: white text reaches 4.5:1 on every solid fill, and on the hero's glow`, () => {
    assertContrast(fixedColors.onSolid, [...solids, blendColors(fixedColors.glow, tones.action.solid)]);
  });

  test(`${scheme}: each tone's bar reaches 3:1 on a card and on its track`, () => {
    for (const { bar } of Object.values(tones))
      assertContrast(bar, [colors.surface, colors.line], MIN_GRAPHIC_CONTRAST);
  });

  test(`${scheme}: a field's border reaches 3:1 on every surface`, () => {
    assertContrast(colors.fieldLine, surfaces, MIN_GRAPHIC_CONTRAST);
  });
}
