<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      @font-face {
        font-family: Inter;
        font-display: swap;
        src: url(/app/fonts/Inter-Regular.woff2);
      }
      @font-face {
        font-family: Inter;
        font-weight: 700;
        font-display: swap;
        src: url(/app/fonts/Inter-Bold.woff2);
      }
      @font-face {
        font-family: Naskh;
        font-display: swap;
        size-adjust: 112%;
        unicode-range: U+600-6FF, U+200C-200F, U+FDF2, U+FDFA;
        src: url(/app/fonts/NotoNaskhArabic-Regular.woff2);
      }
      @font-face {
        font-family: Naskh;
        font-weight: 700;
        font-display: swap;
        size-adjust: 112%;
        unicode-range: U+600-6FF, U+200C-200F, U+FDF2, U+FDFA;
        src: url(/app/fonts/NotoNaskhArabic-Bold.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fdfbf7;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #17130f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tasmee needs JavaScript. يحتاج تطبيق تسميع إلى جافاسكربت.</noscript>
    <div id="root"></div>
  </body>
</html>
