<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Shopbell terms and privacy</title>
  <link rel="stylesheet" href="style.css" />
  <main class="narrow">
    <section id="terms">
      <h2>Terms</h2>
      <p>In production, this link opens the page at the operator’s <code>TERMS_URL</code>.</p>
    </section>
    <section id="privacy">
      <h2>Privacy policy</h2>
      <p>In production, this link opens the page at the operator’s <code>PRIVACY_URL</code>.</p>
    </section>
  </main>
</html>
