import { hueSchema } from "../schemas/contentSchema";
import { createTint, PALETTES } from "./palettes";

const BACKGROUNDS = ["background", "card", "raised", "accentTint"];

const TEXT_PAIRS = [
  ...["text", "secondary"].flatMap((color) => BACKGROUNDS.map((background) => [color, background])),
  ["accent", "background"],
  ["accent", "card"],
  ["danger", "background"],
  ["danger", "card"],
  ["danger", "dangerTint"],
  ["warning", "background"],
  ["warning", "warningTint"],
  ["onAccent", "accent"],
  ["onAccent", "danger"],
  ["onAccent", "warning"],
  ["background", "text"],
];

// Pills and lead cells take any hue. Steps, which can be pressed or next, take only the last two.
const TINTED_PAIRS = [
  ...hueSchema.options.flatMap((hue) => [
    [hue, "background"],
    [hue, "card"],
  ]),
  ...["blue", "secondary"].flatMap((hue) => [
    [hue, "raised"],
    [hue, "accentTint"],
  ]),
  ["secondary", "card"],
];

function parseChannels(color) {
  return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

/** Composites `color`, which may have an alpha channel, over the opaque `background`. */
function blendColors(color, background) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + parseChannels(background)[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of `color` on `fill`, which lies on `background`. */
function getContrast(color, fill, background = fill) {
  const luminances = [parseChannels(color), blendColors(fill, background)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("computes 21:1 for black on white", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, palette) => {
  it.each(TEXT_PAIRS)("has 7:1 for %s text on %s", (color, background) => {
    expect(getContrast(palette[color], palette[background])).toBeGreaterThanOrEqual(7);
  });

  it.each(TINTED_PAIRS)("has 4.5:1 for a tinted %s label on %s", (hue, background) => {
    const contrast = getContrast(palette[hue], createTint(palette[hue]), palette[background]);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it.each(BACKGROUNDS)("has 3:1 for an outline on %s", (background) => {
    expect(getContrast(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
