<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Shopbell</title>
    <style>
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
      }
      /* A phone draws neither scroll bars nor an outline around a focused field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A wide window shows a phone-sized column. `contain` keeps sheets inside it. */
      @media (min-width: 600px) {
        html {
          background: #838ba1;
        }
        html > body {
          width: 390px;
          margin: 0 auto;
          contain: paint;
          box-shadow: 0 0 48px #0c0f1b55;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
