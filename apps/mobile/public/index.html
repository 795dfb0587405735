<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="preload" href="/fonts/InterRegular.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/InterSemiBold.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/InterExtraBold.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/Ionicons.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: InterRegular;
        src: url('/fonts/InterRegular.woff2');
        font-display: swap;
      }
      @font-face {
        font-family: InterSemiBold;
        src: url('/fonts/InterSemiBold.woff2');
        font-display: swap;
      }
      @font-face {
        font-family: InterExtraBold;
        src: url('/fonts/InterExtraBold.woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Ionicons;
        src: url('/fonts/Ionicons.woff2');
        font-display: block;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      html {
        color-scheme: light;
      }
      html.dark {
        color-scheme: dark;
      }
      html :focus-visible {
        outline: 2px solid rgb(var(--link));
        outline-offset: 2px;
      }
      html :is(input, textarea, iframe):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Cette application nécessite JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
