const { colors, COLUMN_WIDTH, radii } = require('./components/ui/theme.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,context}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // With the default, `media`, NativeWind's web runtime throws when a colour scheme is set.
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
};
