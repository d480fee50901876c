const { fonts, inks, palette, textVariants } = require('./constants/theme');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));
const classesOf = (prefix, object) => Object.keys(object).map((name) => `${prefix}-${name}`);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // In a browser, Text puts these together from its props.
  safelist: [
    ...classesOf('text', textVariants),
    ...classesOf('font', fonts),
    ...classesOf('text-ink', inks),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(fonts, (name) => [name]),
    extend: {
      colors: { ...palette, ink: inks },
      fontSize: mapValues(textVariants, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
      boxShadow: { sm: '0 1px 2px rgba(0, 0, 0, 0.06)' },
    },
  },
};
