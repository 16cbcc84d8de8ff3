//! Requests from the trunk.

use std::{sync::Arc, time::Duration};

use rsipstack::{
    dialog::dialog::{Dialog, DialogState},
    sip::{Method, StatusCode, prelude::HeadersExt},
    transaction::{TransactionReceiver, transaction::Transaction},
};
use tokio::time::sleep;

use super::{
    Trunk,
    caller::{parse_called_number, parse_caller},
    sdp::parse_description,
    session::Session,
};
use crate::providers::{
    carrier_events::CarrierEventHandler,
    voice::{InboundCall, create_leg},
};

const DIALOG_POLL_INTERVAL: Duration = Duration::from_millis(10);
const MAX_DIALOG_POLL_COUNT: usize = 100;

pub(super) async fn dispatch_requests(
    trunk: Arc<Trunk>,
    mut transactions: TransactionReceiver,
    handler: Arc<dyn CarrierEventHandler>,
) {
    while let Some(Some(transaction)) = trunk
        .shutdown
        .run_until_cancelled(transactions.recv())
        .await
    {
        trunk.spawn_task(handle_request(trunk.clone(), transaction, handler.clone()));
    }
}

async fn handle_request(
    trunk: Arc<Trunk>,
    mut transaction: Transaction,
    handler: Arc<dyn CarrierEventHandler>,
) -> anyhow::Result<()> {
    let is_in_dialog = transaction.original.to_header()?.tag()?.is_some();
    match transaction.original.method {
        _ if is_in_dialog => match find_dialog(&trunk, &transaction).await {
            Some(mut dialog) => dialog.handle(&mut transaction).await?,
            None => {
                transaction
                    .reply(StatusCode::CallTransactionDoesNotExist)
                    .await?
            }
        },
        Method::Invite => receive_call(&trunk, transaction, handler).await?,
        Method::Options => transaction.reply(StatusCode::OK).await?,
        _ => transaction.reply(StatusCode::MethodNotAllowed).await?,
    }
    Ok(())
}

/// A request can overtake the ACK, or arrive before the library has stored an answered outbound
/// dialog. The library would leave it unanswered, so this waits briefly for the dialog.
async fn find_dialog(trunk: &Trunk, transaction: &Transaction) -> Option<Dialog> {
    for _ in 0..MAX_DIALOG_POLL_COUNT {
        if let Some(dialog) = trunk.dialogs.match_dialog(transaction)
            && (transaction.original.method == Method::Ack
                || !matches!(dialog.state(), DialogState::WaitAck(..)))
        {
            return Some(dialog);
        }
        sleep(DIALOG_POLL_INTERVAL).await;
    }
    trunk.dialogs.match_dialog(transaction)
}

async fn receive_call(
    trunk: &Trunk,
    mut transaction: Transaction,
    handler: Arc<dyn CarrierEventHandler>,
) -> anyhow::Result<()> {
    let request = &transaction.original;
    let Some(to) = parse_called_number(request, trunk.args.sip_username.as_deref(), trunk.country)
    else {
        return Ok(transaction.reply(StatusCode::NotFound).await?);
    };
    let Ok(offer) = parse_description(&request.body) else {
        return Ok(transaction.reply(StatusCode::NotAcceptableHere).await?);
    };
    let caller = parse_caller(&request.headers);
    let (leg, transport) = create_leg();
    let (state_sender, states) = trunk.dialogs.new_dialog_state_channel();
    let session = match Session::open(trunk, transport, states, offer).await {
        Ok(session) => session,
        Err(error) => {
            transaction.reply(StatusCode::ServiceUnavailable).await?;
            return Err(error);
        }
    };
    let dialog = trunk.dialogs.get_or_create_server_invite(
        &transaction,
        state_sender,
        trunk.args.to_credential(),
        None,
    )?;

    let mut invite_dialog = dialog.clone();
    trunk.spawn_task(async move { Ok(invite_dialog.handle(&mut transaction).await?) });
    let call = InboundCall {
        from: caller.address,
        to,
        spam_score: caller.spam_score,
        leg,
    };
    trunk.spawn_task(async move { handler.handle_call(call).await });
    session.run(&dialog).await
}
