const { fonts, palette } = require('./constants/theme');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: Object.fromEntries(Object.entries(fonts).map(([weight, name]) => [weight, [name]])),
    extend: { colors: palette, boxShadow: { sm: '0 1px 2px rgba(0, 0, 0, 0.06)' } },
  },
};
