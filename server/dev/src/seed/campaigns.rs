//! The demo business's campaigns: one done, one scheduled and two drafts.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use shopbell::{
    campaigns::{
        CampaignRequest, CampaignState, SendRequest, load_audience, personalize_body,
        save_campaign, send_campaign,
    },
    db::{
        ids::{CampaignId, MessageId, UserId},
        schema::{campaigns, labels},
    },
    messages::{MessageOrigin, NewMessage, attachments::store_uploaded_image},
    state::AppState,
    threads::get_or_create_thread,
};

use super::{
    media::HEATER_IMAGE,
    owners::SEEDED_TIMEZONE,
    texts::{
        DAY,
        DemoKind::{Delivered, Read},
        DemoText, store_demo_text, store_sent_text,
    },
};

/// Name, label names and body.
type DemoCampaign = (&'static str, &'static [&'static str], &'static str);

const DONE_CAMPAIGN: DemoCampaign = (
    "Our new number",
    &["Clients"],
    "Hi {first_name}, it’s Sam at Harbor Plumbing. This is our new number. Save it and get $25 off your next visit.",
);
const TEXT_DRAFT: DemoCampaign = (
    "Free estimate week",
    &["Leads"],
    "Hi {first_name}, Harbor Plumbing is giving free estimates all next week. Reply to pick a time.",
);
const SCHEDULED_CAMPAIGN: DemoCampaign = (
    "Backflow test reminder",
    &["Commercial", "Landlords"],
    "Hi {first_name}, it’s Harbor Plumbing. Your yearly backflow test is due soon. Reply to book it.",
);
const IMAGE_DRAFT: DemoCampaign = (
    "Spring heater tune-up",
    &["Clients", "Service plan"],
    "Hi {first_name}, it’s Harbor Plumbing. Water heater tune-ups are now $79. Reply YES to book.",
);

const DONE_AGE_MINUTES: i64 = 4 * DAY;
const UNREACHABLE_NUMBER: &str = "+15105550176";
#[rustfmt::skip]
const REPLIES: &[DemoText] = &[
    ("+14155550137", DONE_AGE_MINUTES - 4, Read, "Saved! Can you look at our disposal?"),
    ("+14155550137", DONE_AGE_MINUTES - 20, Delivered, "Sure, Alice. I’ll stop by this afternoon."),
    ("+14155550172", DONE_AGE_MINUTES - 11, Read, "Does the $25 cover drain cleaning?"),
    ("+14155550172", DONE_AGE_MINUTES - 22, Delivered, "It does."),
    ("+14155550188", DONE_AGE_MINUTES - 45, Read, "STOP"),
    ("+14155550167", DONE_AGE_MINUTES - 98, Read, "Thanks Sam, see you in April."),
];

pub async fn seed_campaigns(state: &AppState, user_id: UserId) -> anyhow::Result<()> {
    seed_done_campaign(state, user_id).await?;
    let request = build_request(state, user_id, TEXT_DRAFT).await?;
    save_campaign(state, user_id, &request).await?;

    let request = build_request(state, user_id, SCHEDULED_CAMPAIGN).await?;
    let date = (state.now() + SignedDuration::from_mins(2 * DAY))
        .in_tz(SEEDED_TIMEZONE)?
        .date();
    let schedule = SendRequest {
        scheduled_at: Some(date.at(10, 0, 0, 0).in_tz(SEEDED_TIMEZONE)?.timestamp()),
        ignore_quiet_hours: false,
    };
    send_campaign(
        state,
        user_id,
        save_campaign(state, user_id, &request).await?,
        &schedule,
    )
    .await?;

    let request = CampaignRequest {
        attachment_id: Some(
            store_uploaded_image(state, user_id, HEATER_IMAGE.into())
                .await?
                .id,
        ),
        ..build_request(state, user_id, IMAGE_DRAFT).await?
    };
    save_campaign(state, user_id, &request).await?;
    Ok(())
}

async fn build_request(
    state: &AppState,
    user_id: UserId,
    campaign: DemoCampaign,
) -> anyhow::Result<CampaignRequest> {
    let (name, label_names, body) = campaign;
    let label_ids = labels::table
        .filter(labels::user_id.eq(user_id))
        .filter(labels::name.eq_any(label_names))
        .select(labels::id)
        .load(&mut state.get_connection().await?)
        .await?;
    Ok(CampaignRequest {
        id: None,
        name: name.into(),
        label_ids,
        body: body.into(),
        attachment_id: None,
    })
}

async fn seed_done_campaign(state: &AppState, user_id: UserId) -> anyhow::Result<()> {
    let request = build_request(state, user_id, DONE_CAMPAIGN).await?;
    let campaign_id = save_campaign(state, user_id, &request).await?;
    let started_at = state.now() - SignedDuration::from_mins(DONE_AGE_MINUTES);
    store_results(state, user_id, campaign_id, &request, started_at).await?;
    for &reply in REPLIES {
        store_demo_text(state, user_id, reply).await?;
    }
    Ok(())
}

async fn store_results(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
    request: &CampaignRequest,
    at: Timestamp,
) -> anyhow::Result<()> {
    let connection = &mut *state.get_connection().await?;
    let audience = load_audience(connection, user_id, &request.label_ids).await?;
    // The contacts who are excluded now opted out in answer to this campaign.
    let recipients: Vec<_> = audience
        .recipients
        .iter()
        .chain(&audience.excluded)
        .collect();
    for recipient in &recipients {
        let remote_number = &recipient.remote_number.clone().into();
        let message = NewMessage {
            id: MessageId::generate_id(),
            user_id,
            thread_id: get_or_create_thread(connection, user_id, remote_number).await?,
            remote_number,
            body: &personalize_body(&request.body, &recipient.name, true),
            attachment_ids: &[],
            at,
        };
        let is_delivered = remote_number.as_str() != UNREACHABLE_NUMBER;
        store_sent_text(
            connection,
            &message,
            MessageOrigin::Campaign(campaign_id),
            is_delivered,
        )
        .await?;
    }
    diesel::update(campaigns::table.find(campaign_id))
        .set((
            campaigns::state.eq(CampaignState::Done),
            campaigns::recipient_count.eq(recipients.len() as i32),
            campaigns::updated_at.eq(at),
            campaigns::started_at.eq(at),
            campaigns::finished_at.eq(at),
        ))
        .execute(connection)
        .await?;
    Ok(())
}
