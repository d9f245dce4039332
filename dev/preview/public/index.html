<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* react-native-web ignores AppText's lineBreakStrategyIOS="hangul-word". */
        word-break: keep-all;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* react-native-web ignores a Switch's thumbColor while the switch is on. */
      div:has(+ input[role='switch']:checked) {
        background-color: #f2f5f9 !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
