import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/render';
import { createTestApp } from '../../dev/testing/testApp';

test('an owner with a number is asked for the microphone before any call', async () => {
  const app = createTestApp();
  const requestMicrophone = jest.spyOn(app.services.callMedia, 'requestMicrophone');

  await renderApp(app);

  await waitFor(() => expect(requestMicrophone).toHaveBeenCalledTimes(1));
});

test('an owner without a number is not asked for the microphone', async () => {
  const app = createTestApp({ account: { business: null, phoneNumber: null } });
  const requestMicrophone = jest.spyOn(app.services.callMedia, 'requestMicrophone');

  await renderApp(app);
  await screen.findByText('Step 1 of 3');

  expect(requestMicrophone).not.toHaveBeenCalled();
});
