import { addHandler, sendRequest } from './page.js';

for (const button of document.querySelectorAll('button')) {
  addHandler(button, 'click', async () => {
    const { paidUntil, willRenew } = await sendRequest('POST', `/dev/billing${location.search}`, {
      action: button.value,
    });
    const date = new Date(paidUntil).toLocaleDateString([], { dateStyle: 'long' });
    const outcome = willRenew ? `Paid until ${date}.` : `Cancelled as of ${date}.`;
    document.querySelector('[role=status]').textContent = `${outcome} You can return to the app.`;
  });
}
