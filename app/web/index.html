<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#D62A68" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>Kith</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        background: url('/icon.svg') center / 88px no-repeat #fff;
      }
      #too-old {
        position: fixed;
        z-index: 10000;
        top: 0;
        right: 0;
        bottom: 0;
        left: 0;
        margin: 0;
        padding: 208px 24px 0;
        background: url('/icon.svg') center 96px / 88px no-repeat #fff;
        color: #0b0b0f;
        font: 17px/1.4 sans-serif;
        text-align: center;
      }
      /* A long press is for Kith's own menu. */
      img {
        -webkit-touch-callout: none;
        -webkit-user-select: none;
        user-select: none;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background-color: #0b0b0f;
        }
      }
      [data-cell] {
        position: absolute;
        top: 0;
        left: 0;
        display: flex;
        flex-direction: column;
        contain: layout style;
      }
      /* Three dots beside the message that is pointed at, with no render. */
      article:hover [data-menu],
      [data-menu]:focus {
        background: radial-gradient(currentColor 1.4px, transparent 1.9px)
          content-box center / 6px 6px repeat-x;
      }
      :focus-visible {
        outline: auto 2px #d62a68;
        outline-offset: -3px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script defer src="/tooOld.js"></script>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
