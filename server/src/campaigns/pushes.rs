use super::{eligibility::SendBlocker, models::CampaignRow, results::load_statistics};
use crate::{
    error::ApiResult,
    notifications::enqueue_push,
    providers::push::{PushData, PushNotification},
    transaction::Transaction,
};

/// Tells the owner how many texts left, under `title`.
pub async fn notify_result(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    title: &str,
) -> ApiResult<()> {
    let sent_count = load_statistics(transaction, &[campaign.id]).await?[0]
        .counts
        .sent;
    let recipient_count = campaign.recipient_count.unwrap_or_default();
    let summary = format!("{sent_count} of {recipient_count} sent.");
    enqueue_campaign_push(transaction, campaign, title, &summary).await
}

pub async fn notify_start_failure(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    blocker: SendBlocker,
) -> ApiResult<()> {
    let explanation = match blocker {
        SendBlocker::RegistrationNotApproved => "Your business registration isn’t approved.",
        SendBlocker::SubscriptionRequired => "Campaigns need an active subscription.",
        SendBlocker::LineInactive => "Your business line isn’t active.",
        SendBlocker::NoRecipients => "Nobody with its labels can get it.",
        SendBlocker::TooManyRecipients => "Its labels now have more than 1,000 people.",
        SendBlocker::EmptyMessage => "Its message is empty.",
        SendBlocker::MessageTooLong => "Its message is too long with some names.",
    };
    enqueue_campaign_push(
        transaction,
        campaign,
        "Campaign couldn’t start",
        explanation,
    )
    .await
}

async fn enqueue_campaign_push(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    title: &str,
    detail: &str,
) -> ApiResult<()> {
    let notification = PushNotification {
        title: title.to_owned(),
        body: match campaign.name.as_str() {
            "" => detail.to_owned(),
            name => format!("{name}: {detail}"),
        },
        badge_count: None,
        data: PushData::Campaign {
            campaign_id: campaign.id,
        },
    };
    enqueue_push(transaction, campaign.user_id, notification).await
}
