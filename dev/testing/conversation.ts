import { fireEvent, screen } from '@testing-library/react-native';

import { CUSTOMER_NUMBER } from '../fakes/api/messaging';
import { pressButton } from './press';
import { renderApp } from './render';
import type { TestApp } from './testApp';

export function renderConversation(app: TestApp) {
  return renderApp(app, 'Conversation', { remoteNumber: CUSTOMER_NUMBER });
}

export async function typeMessage(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
}

export async function sendMessage(body: string) {
  await typeMessage(body);
  await pressButton('Send');
}
