//! Phone numbers and the other addresses from which calls and texts arrive.

mod country;
mod destination;
mod e164;
mod remote_address;

pub use self::{
    country::Country,
    destination::{check_destination, is_emergency_number, parse_destination},
    e164::{E164, NumberError},
    remote_address::RemoteAddress,
};
