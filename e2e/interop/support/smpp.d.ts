// The package has no types. These cover what MessageCenter uses.
declare module 'smpp' {
  import type { Server } from 'node:net';

  export interface Pdu {
    command_status: number;
    response(fields?: { command_status?: number; message_id?: string }): Pdu;
  }

  export interface BindPdu extends Pdu {
    system_id: string;
    password: string;
  }

  export interface SubmitPdu extends Pdu {
    source_addr: string;
    destination_addr: string;
    registered_delivery: number;
    /** Each element of `udh` is an identifier, a length and a value. */
    short_message: { udh?: Buffer[]; message: string };
  }

  export interface DeliverFields {
    source_addr: string;
    destination_addr: string;
    esm_class?: number;
    data_coding?: number;
    short_message: string | { udh: Buffer; message: string };
  }

  export interface Session {
    on(event: 'bind_transceiver', listener: (pdu: BindPdu) => void): this;
    on(event: 'submit_sm', listener: (pdu: SubmitPdu) => void): this;
    on(event: 'enquire_link' | 'unbind', listener: (pdu: Pdu) => void): this;
    on(event: 'close' | 'error', listener: () => void): this;
    send(pdu: Pdu): boolean;
    deliver_sm(fields: DeliverFields, onResponse: (pdu: Pdu) => void): boolean;
    destroy(): void;
  }

  const smpp: {
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
    ESME_ROK: number;
    ESME_RBINDFAIL: number;
    ENCODING: { UCS2: number };
    ESM_CLASS: { MC_DELIVERY_RECEIPT: number };
  };
  export default smpp;
}
