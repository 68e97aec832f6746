const { fixed, light, dark } = require('./src/theme/colors.json');

const eachColor = (palette, entryOf) => Object.fromEntries(Object.entries(palette).map(entryOf));
const variablesOf = (palette) => ({
  ':root': eachColor(palette, ([name, value]) => [`--${name}`, value]),
});

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  // No class uses `dark:`, but with `media` NativeWind throws in a browser's development build.
  darkMode: 'class',
  theme: {
    colors: {
      ...fixed,
      ...eachColor(light, ([name]) => [name, `var(--${name})`]),
      transparent: 'transparent',
    },
    extend: {
      borderRadius: { box: '14px', control: '18px', card: '24px', bar: '28px' },
      spacing: { touch: '44px', control: '54px', gutter: '20px' },
      maxWidth: { content: '640px', narrow: '480px' },
      boxShadow: { card: `0px 6px 16px ${fixed.navy}14`, banner: `0px 10px 28px ${light.ink}55` },
      elevation: { card: 2, banner: 12 },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ...variablesOf(light), '@media (prefers-color-scheme: dark)': variablesOf(dark) }),
  ],
};
