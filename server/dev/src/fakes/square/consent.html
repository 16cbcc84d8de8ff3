<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Square stand-in</title>
    <link rel="stylesheet" href="/dev/simulator/style.css" />
  </head>
  <body>
    <main class="narrow">
      <section>
        <h1>Square stand-in</h1>
        <p>Shopbell wants to read your customer directory.</p>
        <form>
          <button value="allow">Allow</button>
          <button value="deny" class="secondary">Deny</button>
        </form>
      </section>
    </main>
    <script type="module">
      document.querySelector('form').addEventListener('submit', async (event) => {
        event.preventDefault();
        const response = await fetch(location.href, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ isApproved: event.submitter.value === 'allow' }),
        });
        const { redirectUrl } = await response.json();
        if (window.parent === window) {
          location.assign(redirectUrl);
        } else {
          // The browser preview frames this page, because it cannot receive the app's URL scheme.
          window.parent.postMessage(redirectUrl, '*');
        }
      });
    </script>
  </body>
</html>
