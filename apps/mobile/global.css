@tailwind base;
@tailwind components;
@tailwind utilities;

/* As on a phone, the user's font size setting enlarges text and leaves spacing alone. */
html {
  font-size: 16px;
}
