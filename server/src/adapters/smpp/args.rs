use std::{num::NonZeroU16, path::PathBuf};

use clap::{ArgAction, Args, ValueEnum};
use secrecy::SecretString;

#[derive(Args, Clone, Debug)]
pub struct SmppArgs {
    /// Host name or IP address of the carrier's message center.
    #[arg(long, env)]
    pub smpp_host: String,

    /// Port of the message center.
    #[arg(long, env, default_value_t = 3550)]
    pub smpp_port: u16,

    /// With false, the password and all texts travel unencrypted.
    #[arg(long, env, action = ArgAction::Set, default_value_t = true)]
    pub smpp_tls: bool,

    /// PEM file of the certificate authorities to trust for SMPP_HOST. Default: the system's.
    #[arg(long, env)]
    pub smpp_ca_file: Option<PathBuf>,

    /// Account name at the message center.
    #[arg(long, env)]
    pub smpp_system_id: String,

    /// Password of SMPP_SYSTEM_ID.
    #[arg(long, env, hide_env_values = true)]
    pub smpp_password: SecretString,

    /// The bind request's system_type, if the carrier assigns one.
    #[arg(long, env)]
    pub smpp_system_type: Option<String>,

    /// Segments that may await a submit response at one time.
    #[arg(long, env, default_value = "10")]
    pub smpp_window_size: NonZeroU16,

    /// Segments that this instance submits per second, at most.
    #[arg(long, env, default_value = "10")]
    pub smpp_submit_rate: NonZeroU16,

    /// Interval between enquire_link requests.
    #[arg(long, env, default_value = "30")]
    pub smpp_enquire_link_seconds: NonZeroU16,

    /// A request that stays unanswered for this long closes the connection.
    #[arg(long, env, default_value = "30")]
    pub smpp_response_timeout_seconds: NonZeroU16,

    /// Radix of the message ID in a submit response.
    #[arg(long, env, default_value = "hex", ignore_case = true)]
    pub smpp_submit_id_radix: IdRadix,

    /// Radix of the id field in a receipt's text. Default: SMPP_SUBMIT_ID_RADIX.
    #[arg(long, env, ignore_case = true)]
    pub smpp_receipt_id_radix: Option<IdRadix>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, ValueEnum)]
pub enum IdRadix {
    Decimal = 10,
    Hex = 16,
}
