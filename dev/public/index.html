<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yearkeep</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #2d569f;
      }
      #root {
        display: flex;
      }
      /* On a phone, a field of several lines grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A title that was given the focus is not a control, and a text field has its cursor. */
      [tabindex='-1'],
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
