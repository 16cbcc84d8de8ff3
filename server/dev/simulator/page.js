// Helpers that every simulator panel shares.

const POLL_INTERVAL_MS = 1000;

/** Returns the JSON response, or undefined when it has no body. */
export async function sendRequest(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} failed with ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** String children become text nodes, so they are never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function showError(error) {
  const banner = document.querySelector('#error');
  banner.textContent = error?.message ?? '';
  banner.hidden = !error;
}

/** Adds a listener whose failure appears in the error banner. */
export function addHandler(element, eventType, handler) {
  element.addEventListener(eventType, (event) => {
    event.preventDefault();
    showError(null);
    Promise.resolve(event).then(handler).catch(showError);
  });
}

/** Calls `loadValue` every second, and `renderValue` when its result changes. */
export async function pollValue(loadValue, renderValue) {
  let previousJson;
  for (;;) {
    try {
      const value = await loadValue();
      if (JSON.stringify(value) !== previousJson) {
        previousJson = JSON.stringify(value);
        renderValue(value);
      }
    } catch (error) {
      showError(error);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
