import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Deployment } from './Deployment';
import { buildToneWav } from './wav';

/** baresip hangs up at the end of its audio file. */
const TONE_DURATION_SECONDS = 120;

/** baresip at the trunk's address, as a customer's phone that plays a tone and records. */
export class Softphone {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'shopbell-baresip-'));
  private baresip?: ChildProcess;
  private exitPromise?: Promise<unknown>;

  constructor(
    private readonly deployment: Deployment,
    number: string,
    toneHz: number,
  ) {
    const files = {
      'tone.wav': buildToneWav(toneHz, TONE_DURATION_SECONDS),
      accounts: `<sip:${number}@127.0.0.1>;regint=0;answermode=auto;audio_codecs=PCMU\n`,
      config: `
        module_path ${process.env.BARESIP_MODULE_PATH ?? '/usr/lib/baresip/modules'}
        net_interface 127.0.0.1
        sip_listen ${deployment.settings.SIP_TRUNK_HOST}
        audio_source aufile,${this.directory}/tone.wav
        audio_player aubridge,unused
        snd_path ${this.directory}
        module g711.so
        module aufile.so
        module aubridge.so
        module sndfile.so
        module_tmp account.so
        module_app menu.so
      `,
    };
    for (const [name, content] of Object.entries(files)) {
      writeFileSync(path.join(this.directory, name), content);
    }
  }

  /** Starts baresip, which answers every call. */
  start(...commandArguments: string[]) {
    this.baresip = spawn('baresip', ['-4', '-f', this.directory, ...commandArguments], {
      stdio: 'ignore',
    });
    this.exitPromise = once(this.baresip, 'exit');
  }

  dialNumber(e164: string) {
    this.start('-e', `/dial sip:${e164}@${this.deployment.settings.SIP_LISTEN_ADDRESS}`);
  }

  /** Returns the call's audio so far as a WAV file, or an empty buffer before the call connects. */
  readAudio(direction: 'received' | 'sent'): Buffer {
    const suffix = direction === 'received' ? '-dec.wav' : '-enc.wav';
    const name = readdirSync(this.directory).find((fileName) => fileName.endsWith(suffix));
    return name ? readFileSync(path.join(this.directory, name)) : Buffer.alloc(0);
  }

  /** baresip ends its call before it exits. */
  async hangUp() {
    this.baresip?.kill('SIGTERM');
    await this.exitPromise;
  }

  async stop() {
    await this.hangUp();
    rmSync(this.directory, { recursive: true });
  }
}
