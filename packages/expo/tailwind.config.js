module.exports = {
  content: ['./app/**/*.{ts,tsx}', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), require('@sculpt/tailwind-config')],
  // There is one theme, so the system's setting must not switch anything.
  darkMode: 'class',
};
