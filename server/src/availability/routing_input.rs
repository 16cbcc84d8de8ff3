use diesel::QueryResult;
use futures_util::try_join;

use super::settings::get_settings;
use crate::{
    contacts::{ContactSummary, RemoteParty, get_remote_party},
    db::Connection,
    phone::RemoteAddress,
    routing::{Caller, RoutingRules},
    subscriptions::Line,
};

#[derive(Clone)]
pub struct RoutingInput {
    pub rules: RoutingRules,
    pub caller: Caller,
    pub contact: Option<ContactSummary>,
}

/// Loads what `route_call` and `route_message` need, for real traffic and for a rule test alike.
pub async fn load_routing_input(
    connection: &Connection,
    line: &Line,
    remote_number: &RemoteAddress,
) -> QueryResult<RoutingInput> {
    let (settings, RemoteParty { contact, flags }) = try_join!(
        get_settings(connection, line.user_id),
        get_remote_party(connection, line.user_id, remote_number),
    )?;
    let caller = Caller {
        is_saved_contact: contact.is_some(),
        is_vip: contact.as_ref().is_some_and(|contact| contact.vip),
        is_muted: contact.as_ref().is_some_and(|contact| contact.muted),
        is_blocked: flags.blocked,
        is_marked_not_spam: flags.not_spam,
        is_opted_out: flags.is_opted_out(),
        has_full_number: remote_number.as_number().is_some(),
        is_own_line: remote_number.as_number() == Some(&line.e164),
    };
    Ok(RoutingInput {
        rules: settings.into_rules(line),
        caller,
        contact,
    })
}
