const { colors, radii, spacing } = require('./tokens.json');

const inPixels = (sizes) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

module.exports = {
  theme: {
    // Replacing Tailwind's palette keeps every colour a token.
    colors: { transparent: 'transparent', ...colors },
    extend: { borderRadius: inPixels(radii), spacing: inPixels(spacing) },
  },
};
