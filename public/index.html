<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/app/fonts/pretendard.css" />
    <link rel="stylesheet" href="/app/page.css" />
  </head>
  <body>
    <noscript>스쿨체크를 쓰려면 JavaScript를 켜 주세요. School Check needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
