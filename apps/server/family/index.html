<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Tasmee</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script src="page.js" defer></script>
  </head>
  <body>
    <header>
      <div>
        <h1><bdi id="name"></bdi></h1>
        <p id="place"></p>
      </div>
      <button id="language" type="button"></button>
      <nav id="tabs" hidden></nav>
    </header>
    <main>
      <p id="notice" role="status"></p>
      <div id="progress" tabindex="0" hidden></div>
      <div id="scroller" tabindex="0" hidden>
        <div>
          <button id="earlier" type="button" hidden></button>
          <p id="vacant" hidden></p>
          <div id="messages" role="log"></div>
        </div>
      </div>
      <form id="composer" hidden>
        <textarea id="draft" rows="1"></textarea>
        <button id="send"></button>
      </form>
    </main>
  </body>
</html>
