use rsipstack::{dialog::invitation::InviteOption, sip::Header};

use super::{Trunk, session::Session};
use crate::{phone::E164, providers::voice::LegTransport};

/// The INVITE names only the business number. It has no display name, which the library would
/// write unescaped.
pub(super) async fn dial_number(
    trunk: &Trunk,
    from: &E164,
    to: &E164,
    transport: LegTransport,
) -> anyhow::Result<()> {
    let (state_sender, states) = trunk.dialogs.new_dialog_state_channel();
    let mut session = Session::open(trunk, transport, states, None).await?;
    let caller = trunk.build_uri(Some(from));
    let invite = InviteOption {
        headers: Some(vec![Header::PAssertedIdentity(
            format!("<{caller}>").into(),
        )]),
        caller,
        callee: trunk.build_uri(Some(to)),
        contact: trunk
            .dialogs
            .build_local_contact(Some(from.to_string()), None)?,
        credential: trunk.args.to_credential(),
        offer: Some(session.build_description()),
        ..InviteOption::default()
    };
    let (dialog, invite_task) = trunk.dialogs.do_invite_async(invite, state_sender)?;
    // A final response reaches the session as a dialog state. A failure to send does not.
    let wait_for_response = async {
        let (_dialog_id, response) = invite_task.await??;
        anyhow::ensure!(response.is_some(), "INVITE got no final response");
        Ok(())
    };
    tokio::try_join!(session.run(&dialog), wait_for_response)?;
    Ok(())
}
