const colors = require('./src/theme/colors.json');

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { box: '14px', control: '18px', card: '24px', bar: '28px' },
      spacing: { touch: '44px', control: '54px', gutter: '20px' },
      maxWidth: { content: '640px', narrow: '480px' },
      boxShadow: { card: `0px 6px 16px ${colors.navy}14`, banner: `0px 10px 28px ${colors.ink}55` },
      elevation: { card: 2, banner: 12 },
    },
  },
};
