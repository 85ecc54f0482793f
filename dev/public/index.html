<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daybird</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script>
      // The development server answers a failed build with a JSON error.
      async function showBundleError(bundleUrl) {
        const { message } = await (await fetch(bundleUrl)).json();
        document.body.className = 'bundle-error';
        document.body.textContent = message;
      }
    </script>
  </head>
  <body>
    <div id="controls"></div>
    <div id="app"></div>
    <script src="/preview.js" onerror="showBundleError(this.src)"></script>
  </body>
</html>
