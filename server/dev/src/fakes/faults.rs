use std::sync::Arc;

use parking_lot::RwLock;
use serde::{Deserialize, Serialize};

pub type SharedFaults = Arc<RwLock<Faults>>;

#[derive(Clone, Default, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Faults {
    pub transcription_fails: bool,
    pub carrier_unavailable: bool,
    /// Numbers in E.164 form to which the carrier refuses texts and calls.
    pub rejected_numbers: Vec<String>,
    pub square_fails: bool,
}
