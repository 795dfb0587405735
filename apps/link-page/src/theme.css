/* The app's colours and fonts. The web app serves the font files. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/InterRegular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/InterSemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('/fonts/InterExtraBold.woff2');
}
@font-face {
  font-family: Ionicons;
  src: url('/fonts/Ionicons.woff2');
}

:root {
  color-scheme: light;
  --page: #ffffff;
  --card: #ffffff;
  --line: #e0e0e0;
  --ink: #1a1a1a;
  --muted: #666666;
  --accent: #ef7725;
  --on-accent: #1a1a1a;
  --link: #b4500b;
  --tint: #fff3e8;
  --good: #047857;
  --bad: #dc2626;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --page: #1e1f22;
  --card: #2b2d31;
  --line: #3f4147;
  --ink: #f2f3f5;
  --muted: #b5bac1;
  --link: #f59350;
  --tint: #47372f;
  --good: #3dd68c;
  --bad: #ff7b7e;
}
