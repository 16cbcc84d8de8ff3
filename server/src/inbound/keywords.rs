use crate::{
    contacts::set_customer_opt_out,
    error::ApiResult,
    messages::{AutoReplyKind, Keyword, enqueue_keyword_reply},
    phone::RemoteAddress,
    state::AppState,
    subscriptions::Line,
    transaction::Transaction,
};

/// Records an opt-out or opt-in. With `may_reply`, confirms a new opt-out and answers HELP.
pub async fn apply_keyword(
    state: &AppState,
    transaction: &mut Transaction,
    line: &Line,
    sender: &RemoteAddress,
    keyword: Keyword,
    may_reply: bool,
) -> ApiResult<()> {
    let reply = match keyword {
        Keyword::OptOut => {
            let is_new = set_customer_opt_out(transaction, line.user_id, sender, true).await?;
            is_new.then(|| (AutoReplyKind::OptOutConfirmation, build_confirmation(line)))
        }
        Keyword::OptIn => {
            set_customer_opt_out(transaction, line.user_id, sender, false).await?;
            None
        }
        Keyword::Help => Some((AutoReplyKind::Help, build_help_reply(line))),
    };
    if may_reply && let Some((kind, body)) = reply {
        enqueue_keyword_reply(state, transaction, line, sender, kind, &body).await?;
    }
    Ok(())
}

fn build_confirmation(line: &Line) -> String {
    format!(
        "{}: You're unsubscribed and won't get more promotions from us. Reply START to resubscribe.",
        line.display_name
    )
}

fn build_help_reply(line: &Line) -> String {
    format!(
        "{}: For help, call or text {}. Msg & data rates may apply. Reply STOP to opt out.",
        line.display_name,
        line.e164.format_for_display()
    )
}
