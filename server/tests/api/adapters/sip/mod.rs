//! The SIP adapter against a scripted trunk. `e2e/interop` runs it against baresip.

mod inbound;
mod outbound;
mod trunk;
