<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: light-dark(#d5ddd8, #2a332f);
        color-scheme: light dark;
      }
      /* The phone. Layout containment makes it the containing block of fixed-position dialogs. */
      body {
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        contain: layout paint;
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          border-radius: 36px;
          box-shadow: 0 0 48px rgb(0 0 0 / 25%);
        }
      }
      #root {
        display: flex;
        height: 100%;
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* As on a phone, a multiline field grows with its text and a switch has a white thumb. */
      textarea {
        field-sizing: content;
      }
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* As on a phone, a covered screen keeps its size. At size 0, a list renders all its rows. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone, focusing a field in a sheet that is still opening scrolls no container. */
      #root [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* react-native-safe-area-context reads the insets from this element's padding. */
      body > [style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }

      /* What the operating system would draw above the app. */
      #system-banners {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
      }
      #system-banners > div {
        display: flex;
        flex-wrap: wrap;
        border-radius: 18px;
        background: #303033;
        box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
      }
      #system-banners > div:not(:last-child) {
        display: none;
      }
      #system-banners button {
        flex: 1;
        padding: 12px 16px;
        border: 0;
        background: none;
        color: #fff;
        font:
          14px/20px system-ui,
          sans-serif;
        cursor: pointer;
      }
      #system-banners button:first-child {
        flex-basis: 100%;
        text-align: left;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      #system-banners button:first-child::first-line {
        font-weight: 700;
      }
      #system-banners button + button {
        border-top: 1px solid #4a4a4e;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="system-banners" role="status"></div>
  </body>
</html>
