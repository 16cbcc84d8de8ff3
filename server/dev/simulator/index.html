<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shopbell customer simulator</title>
    <link rel="icon" href="/dev/simulator/logo.svg" />
    <link rel="stylesheet" href="/dev/simulator/style.css" />
    <script type="module" src="/dev/simulator/texts.js"></script>
    <script type="module" src="/dev/simulator/calls.js"></script>
    <script type="module" src="/dev/simulator/mail.js"></script>
    <script type="module" src="/dev/simulator/environment.js"></script>
    <script type="module" src="/dev/simulator/account.js"></script>
  </head>
  <body>
    <header>
      <h1><img src="/dev/simulator/logo.svg" alt="" /> Customer simulator</h1>
      <label
        >Customer’s number <input id="customer-number" type="tel" value="+14155550177"
      /></label>
      <label
        >Business line
        <select id="business-line"></select
      ></label>
    </header>
    <p id="error" role="alert" hidden></p>
    <main>
      <section id="texts">
        <h2>Texts</h2>
        <ol class="log" data-empty="Texts between the customer and the line appear here."></ol>
        <form id="text-form">
          <label>Message <input name="body" autocomplete="off" /></label>
          <div class="row">
            <label>
              Attachment
              <select name="attachmentLabel">
                <option value="">None</option>
                <option>Picture</option>
                <option>Contact card</option>
              </select>
            </label>
            <button>Send text</button>
          </div>
        </form>
      </section>

      <section id="calls">
        <h2>Calls</h2>
        <ol class="log" data-empty="Calls to and from the line appear here."></ol>
        <form id="call-form">
          <label>
            What the customer says
            <select name="voice">
              <option value="microphone">Use my microphone</option>
              <option value="silence">Say nothing</option>
            </select>
          </label>
          <div class="row">
            <label class="checkbox"><input name="isSpam" type="checkbox" /> Likely spam</label>
            <button>Call the line</button>
          </div>
        </form>
      </section>

      <section id="mail">
        <h2>Mail</h2>
        <ol class="log" data-empty="Sign-in codes and other mail appear here."></ol>
      </section>

      <section id="account">
        <h2>Account</h2>
        <form id="subscription-form" class="row">
          <label>
            New subscription state
            <select name="subscriptionState">
              <option>trial</option>
              <option>active</option>
              <option>grace</option>
              <option>expired</option>
            </select>
          </label>
          <button class="secondary">Set subscription</button>
        </form>
        <form id="registration-form" class="row">
          <label>
            New registration status
            <select name="registrationStatus">
              <option>approved</option>
              <option>pending</option>
              <option>rejected</option>
            </select>
          </label>
          <button class="secondary">Set registration</button>
        </form>
      </section>

      <section id="clock">
        <h2>Clock</h2>
        <p>Server time: <strong id="server-time"></strong></p>
        <form id="clock-form" class="row">
          <label>Run on from <input name="now" type="datetime-local" required /></label>
          <button class="secondary">Set clock</button>
          <button id="reset-clock" class="secondary" type="button">Reset</button>
        </form>
      </section>

      <section id="faults">
        <h2>Faults</h2>
        <form id="faults-form">
          <label class="checkbox"
            ><input name="carrierUnavailable" type="checkbox" /> Carrier is unavailable</label
          >
          <label class="checkbox"
            ><input name="transcriptionFails" type="checkbox" /> Transcription fails</label
          >
          <label class="checkbox"><input name="squareFails" type="checkbox" /> Square fails</label>
          <label
            >Numbers that the carrier rejects
            <input name="rejectedNumbers" placeholder="+14155550101, +14155550102"
          /></label>
        </form>
      </section>
    </main>
  </body>
</html>
