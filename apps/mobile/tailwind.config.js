const palettes = require('./src/theme/palettes.json');

const dashed = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--${dashed(role)}`, channels(hex)]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light)
          .map(dashed)
          .map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
      ),
      // Phones take the first name; each weight is a family of its own there.
      fontFamily: {
        regular: ['InterRegular', 'system-ui', 'sans-serif'],
        strong: ['InterSemiBold', 'system-ui', 'sans-serif'],
        heavy: ['InterExtraBold', 'system-ui', 'sans-serif'],
      },
      borderRadius: { tile: '14px', control: '16px', card: '20px' },
      maxWidth: { column: '640px' },
    },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': variables(palettes.light), '.dark:root': variables(palettes.dark) }),
  ],
};
