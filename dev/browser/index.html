<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kerbkey</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/fonts/Inter-ExtraBold.ttf);
      }
      @font-face {
        font-family: Ionicons;
        src: url(/fonts/Ionicons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        flex-direction: column;
        overflow: hidden;
      }
      #root:empty::after {
        content: 'Kerbkey is starting…';
        margin: auto;
        color: #5f6775;
        font: 14px sans-serif;
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A phone shows no scroll bars. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/page/app.js"></script>
  </body>
</html>
