import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import smpp, { type BindPdu, type DeliverFields, type Session, type SubmitPdu } from 'smpp';

const HOST = '127.0.0.1';
const SYSTEM_ID = 'shopbell';
const PASSWORD = 'interop';
/** Counts UTF-16 units, so it splits some surrogate pairs, as some phones do. */
const INBOUND_SEGMENT_PATTERN = /[^]{1,67}/g;

interface Segment {
  from: string;
  to: string;
  text: string;
  isLast: boolean;
}

/**
 * A carrier's message center on the npm package `smpp`. Message IDs are hexadecimal in its submit
 * responses and decimal in its receipts.
 */
export class MessageCenter {
  /** Receipts for these E.164 numbers report a failure. */
  readonly unreachableNumbers = new Set<string>();
  private readonly server = smpp.createServer((session) => this.handleSession(session));
  private readonly segments: Segment[] = [];
  /** Sent again after each bind, until the server acknowledges them. */
  private readonly pendingDeliveries = new Set<DeliverFields>();
  private boundSession: Session | undefined;
  private disconnectSegmentCount: number | undefined;
  private nextReference = 0;

  static async start(): Promise<MessageCenter> {
    const center = new MessageCenter();
    await once(center.server.listen(0, HOST), 'listening');
    return center;
  }

  /** The environment variables with which the server binds here. */
  get settings() {
    return {
      SMPP_HOST: HOST,
      SMPP_PORT: String((this.server.address() as AddressInfo).port),
      SMPP_TLS: 'false',
      SMPP_SYSTEM_ID: SYSTEM_ID,
      SMPP_PASSWORD: PASSWORD,
      SMPP_RECEIPT_ID_RADIX: 'decimal',
    };
  }

  async stop() {
    this.server.sessions.forEach((session) => session.destroy());
    await once(this.server.close(), 'close');
  }

  /** The segment that arrives `segmentCount` submits from now is accepted but not answered. */
  disconnectAfter(segmentCount: number) {
    this.disconnectSegmentCount = this.segments.length + segmentCount;
  }

  /** Returns the complete texts that were submitted between two E.164 numbers, oldest first. */
  getTexts(from: string, to: string): string[] {
    const texts: string[] = [];
    let text = '';
    for (const segment of this.segments.filter((item) => item.from === from && item.to === to)) {
      text += segment.text;
      if (segment.isLast) {
        texts.push(text);
        text = '';
      }
    }
    return texts;
  }

  /** Sends a customer's text as concatenated UTF-16 segments, last segment first. */
  sendLongText(from: string, to: string, body: string) {
    const parts = body.match(INBOUND_SEGMENT_PATTERN) ?? [];
    const reference = this.nextReference++;
    for (const [index, message] of [...parts.entries()].reverse()) {
      this.sendDelivery({
        source_addr: from.slice(1),
        destination_addr: to.slice(1),
        data_coding: smpp.ENCODING.UCS2,
        short_message: { udh: Buffer.from([5, 0, 3, reference, parts.length, index + 1]), message },
      });
    }
  }

  private handleSession(session: Session) {
    session.on('bind_transceiver', (pdu) => this.handleBind(session, pdu));
    session.on('submit_sm', (pdu) => this.handleSubmit(session, pdu));
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    session.on('unbind', (pdu) => session.send(pdu.response()));
    session.on('error', () => session.destroy());
  }

  private handleBind(session: Session, pdu: BindPdu) {
    if (pdu.system_id !== SYSTEM_ID || pdu.password !== PASSWORD) {
      session.send(pdu.response({ command_status: smpp.ESME_RBINDFAIL }));
      return;
    }
    session.send(pdu.response());
    this.boundSession = session;
    this.pendingDeliveries.forEach((fields) => this.sendDelivery(fields));
  }

  private handleSubmit(session: Session, pdu: SubmitPdu) {
    const [, , , segmentCount, segmentNumber] = pdu.short_message.udh?.[0] ?? [];
    const messageId = this.segments.push({
      from: `+${pdu.source_addr}`,
      to: `+${pdu.destination_addr}`,
      text: pdu.short_message.message,
      isLast: segmentNumber === segmentCount,
    });
    if (this.segments.length === this.disconnectSegmentCount) {
      session.destroy();
    } else {
      session.send(pdu.response({ message_id: messageId.toString(16) }));
    }
    if (pdu.registered_delivery) {
      this.sendReceipt(pdu, messageId);
    }
  }

  private sendReceipt(submit: SubmitPdu, messageId: number) {
    const state = this.unreachableNumbers.has(`+${submit.destination_addr}`)
      ? 'UNDELIV'
      : 'DELIVRD';
    const id = String(messageId).padStart(10, '0');
    this.sendDelivery({
      source_addr: submit.destination_addr,
      destination_addr: submit.source_addr,
      esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT,
      short_message: `id:${id} sub:001 submit date:2701101200 done date:2701101200 stat:${state} err:000 text:`,
    });
  }

  private sendDelivery(fields: DeliverFields) {
    this.pendingDeliveries.add(fields);
    this.boundSession?.deliver_sm(fields, (response) => {
      if (response.command_status === smpp.ESME_ROK) {
        this.pendingDeliveries.delete(fields);
      }
    });
  }
}
