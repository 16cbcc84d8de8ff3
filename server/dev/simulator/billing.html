<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Shopbell billing simulator</title>
  <link rel="stylesheet" href="style.css" />
  <script type="module" src="billing.js"></script>
  <p id="error" role="alert" hidden></p>
  <main class="narrow">
    <section>
      <h1><img src="logo.svg" alt="" /> Billing simulator</h1>
      <p>Nothing is charged. Each button sends the server a signed billing webhook.</p>
      <button value="subscribe">Pay for 30 days</button>
      <button value="cancel" class="danger">Cancel subscription</button>
      <p role="status"></p>
    </section>
  </main>
</html>
