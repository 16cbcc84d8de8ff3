/**
 * Shows a stand-in's consent page over the app. A browser cannot receive the app's URL scheme, so
 * the page posts its redirect URL instead of navigating to it.
 */
export function openAuthorizationPage(url: string): Promise<string> {
  const frame = document.createElement('iframe');
  frame.src = url;
  frame.title = 'Authorization';
  frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
  document.body.append(frame);

  return new Promise((resolve) => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frame.contentWindow) {
        window.removeEventListener('message', handleMessage);
        frame.remove();
        resolve(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
  });
}
