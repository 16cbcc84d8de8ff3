// The customer's calls. This page is the customer's speaker, and optionally its microphone.

import { addHandler, createElement, pollValue, sendRequest, showError } from './page.js';
import { getCustomerNumber, getSelectedLine } from './parties.js';

const MAX_LISTED_CALL_COUNT = 5;
const MICROPHONE = 'microphone';
const SILENCE = 'silence';
const MICROPHONE_TRANSCRIPT = 'Spoken into the simulator’s microphone.';

const log = document.querySelector('#calls .log');
const form = document.querySelector('#call-form');
const voiceSelect = form.elements.voice;
/** By call ID: the function that closes that call's audio. */
const audioClosers = new Map();

function isLive({ state }) {
  return state !== 'ended' && state !== 'rejected';
}

function getSelectedTranscript() {
  if (voiceSelect.value === SILENCE) {
    return undefined;
  }
  return voiceSelect.value === MICROPHONE ? MICROPHONE_TRANSCRIPT : voiceSelect.value;
}

/** Returns undefined unless the microphone is the selected voice. */
async function openMicrophone() {
  if (voiceSelect.value !== MICROPHONE) {
    return undefined;
  }
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  return stream.getAudioTracks()[0];
}

async function connectAudio(callId, microphoneTrack) {
  const connection = new RTCPeerConnection();
  const speaker = createElement('audio', { autoplay: true });
  const { receiver } = connection.addTransceiver(microphoneTrack ?? 'audio');
  speaker.srcObject = new MediaStream([receiver.track]);
  audioClosers.set(callId, () => {
    connection.close();
    microphoneTrack?.stop();
    speaker.srcObject = null;
  });
  await connection.setLocalDescription();
  const offer = connection.localDescription.sdp;
  const { answer } = await sendRequest('POST', `/dev/calls/${callId}/audio`, { offer });
  await connection.setRemoteDescription({ type: 'answer', sdp: answer });
}

async function callLine() {
  const microphoneTrack = await openMicrophone();
  const { id } = await sendRequest('POST', '/dev/calls', {
    from: getCustomerNumber(),
    to: getSelectedLine()?.e164,
    spamScore: form.elements.isSpam.checked ? 0.9 : 0,
    transcript: getSelectedTranscript(),
  });
  await connectAudio(id, microphoneTrack);
}

async function answerCall(id) {
  await connectAudio(id, await openMicrophone());
  await sendRequest('POST', `/dev/calls/${id}/answer`);
}

function createButton(label, className, handler) {
  const button = createElement('button', { className }, label);
  addHandler(button, 'click', handler);
  return button;
}

function createButtons(call) {
  const path = `/dev/calls/${call.id}`;
  if (call.direction === 'out' && call.state === 'ringing') {
    return [
      createButton('Answer', '', () => answerCall(call.id)),
      createButton('Reject', 'secondary', () => sendRequest('POST', `${path}/reject`)),
      createButton('Busy', 'secondary', () => sendRequest('POST', `${path}/busy`)),
    ];
  }
  const playClip = () => sendRequest('POST', `${path}/speech`, { transcript: voiceSelect.value });
  return [
    createButton('Hang up', '', () => sendRequest('DELETE', path)),
    ...(call.state === 'connected' ? [createButton('Play clip', 'secondary', playClip)] : []),
  ];
}

function renderCall(call) {
  const summary = [
    call.direction === 'in'
      ? `${call.customerNumber} calls the line`
      : `The line calls ${call.customerNumber}`,
    call.state,
    call.digits && `keys ${call.digits}`,
  ];
  const item = createElement('li', {}, summary.filter(Boolean).join(' · '));
  if (isLive(call)) {
    item.append(createElement('div', { className: 'row' }, ...createButtons(call)));
  }
  return item;
}

function renderCalls(calls) {
  for (const { id } of calls.filter((call) => !isLive(call))) {
    audioClosers.get(id)?.();
    audioClosers.delete(id);
  }
  const listedCalls = calls.filter((call, index) => isLive(call) || index < MAX_LISTED_CALL_COUNT);
  log.replaceChildren(...listedCalls.map(renderCall));
}

/** A live call of another line stays listed, so that it can be answered and ended. */
async function loadCalls() {
  const { items } = await sendRequest('GET', '/dev/calls');
  return items.filter(
    (call) => isLive(call) || audioClosers.has(call.id) || call.line === getSelectedLine()?.e164,
  );
}

async function loadClipOptions() {
  const { items } = await sendRequest('GET', '/dev/speech-clips');
  voiceSelect.prepend(...items.map(({ transcript }) => createElement('option', {}, transcript)));
  voiceSelect.selectedIndex = 0;
}

addHandler(form, 'submit', callLine);
loadClipOptions().catch(showError);
pollValue(loadCalls, renderCalls);
