//! Frames PDUs by length before decoding them, so that one bad body leaves the stream usable.

use bytes::{Buf, BytesMut};
use rusmpp::{CommandId, CommandStatus, Pdu, tokio_codec::CommandCodec};
use tokio_util::codec::{Decoder, LengthDelimitedCodec};

/// Room for the largest `message_payload` and every other field.
const MAX_FRAME_LENGTH: usize = 128 * 1024;
const HEADER_LENGTH: usize = 16;
const RESPONSE_FLAG: u32 = 0x8000_0000;

pub struct Frame {
    pub command_id: CommandId,
    pub status: CommandStatus,
    pub sequence_number: u32,
    /// `None` when the body is absent or undecodable.
    pub pdu: Option<Pdu>,
}

impl Frame {
    /// Fails only when `bytes` is shorter than a PDU header.
    pub fn parse(mut bytes: BytesMut) -> anyhow::Result<Self> {
        let mut header = &bytes[..];
        let _command_length = header.try_get_u32()?;
        let command_id = header.try_get_u32()?.into();
        let status = header.try_get_u32()?.into();
        let sequence_number = header.try_get_u32()?;
        if command_id == CommandId::DeliverSm {
            replace_non_ascii_sender(&mut bytes[HEADER_LENGTH..]);
        }
        let command = CommandCodec::new()
            .with_max_length(MAX_FRAME_LENGTH)
            .decode(&mut bytes);
        let pdu = command
            .ok()
            .flatten()
            .and_then(|command| command.pdu().cloned());
        Ok(Self {
            command_id,
            status,
            sequence_number,
            pdu,
        })
    }

    pub fn is_response(&self) -> bool {
        u32::from(self.command_id) & RESPONSE_FLAG != 0
    }
}

/// The library refuses a PDU whose `source_addr` is not ASCII, which would lose the text.
fn replace_non_ascii_sender(body: &mut [u8]) {
    // `source_addr` follows the NUL that ends `service_type`, and one byte each for TON and NPI.
    let sender = body
        .iter_mut()
        .skip_while(|byte| **byte != 0)
        .skip(3)
        .take_while(|byte| **byte != 0);
    sender
        .filter(|byte| !byte.is_ascii())
        .for_each(|byte| *byte = b'?');
}

/// `command_length` counts itself, so each frame keeps its length field.
pub fn build_frame_codec() -> LengthDelimitedCodec {
    LengthDelimitedCodec::builder()
        .num_skip(0)
        .max_frame_length(MAX_FRAME_LENGTH)
        .new_codec()
}
