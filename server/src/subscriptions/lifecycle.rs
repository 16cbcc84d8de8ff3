//! Acts on milestones: sends their notices, and releases the number at the last one.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use super::{
    find_line, get_terms,
    milestones::{Milestone, find_latest_milestone, list_milestone_times},
    notices::{Notice, build_notice},
};
use crate::{
    auth::{get_user, lock_user},
    db::{ids::UserId, schema::subscriptions},
    error::ApiResult,
    events::Event,
    jobs::{Job, JobRegistry, NewJob},
    notifications::enqueue_push,
    numbers::release_number,
    providers::{
        mail::Mail,
        push::{PushData, PushNotification},
    },
    state::AppState,
    transaction::Transaction,
};

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_maintenance(ProcessMilestones);
    registry.register_job::<SendMail>();
}

#[derive(Serialize, Deserialize)]
struct ProcessMilestones;

impl Job for ProcessMilestones {
    const KIND: &'static str = "process_subscription_milestones";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let user_ids: Vec<UserId> = subscriptions::table
            .filter(subscriptions::next_milestone_at.le(state.now()))
            .select(subscriptions::user_id)
            .load(&mut state.get_connection().await?)
            .await?;
        for user_id in user_ids {
            process_milestone(state, user_id).await?;
        }
        Ok(())
    }
}

async fn process_milestone(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let now = state.now();
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let terms = get_terms(&mut transaction, user_id).await?;
    // No row matches when a payment arrived after the milestone was selected.
    let updated_count = diesel::update(subscriptions::table.find(user_id))
        .filter(subscriptions::next_milestone_at.le(now))
        .set(
            subscriptions::next_milestone_at
                .eq(list_milestone_times(&terms).find(|time| *time > now)),
        )
        .execute(&mut transaction)
        .await?;
    if updated_count > 0
        && let Some((milestone, expires_at)) =
            find_latest_milestone(&terms, now).zip(terms.get_expiry())
        && let Some(line) = find_line(&mut transaction, user_id, now).await?
    {
        if milestone == Milestone::Released {
            release_number(&mut transaction, user_id, now).await?;
        }
        enqueue_notice(
            &mut transaction,
            user_id,
            build_notice(milestone, &line, expires_at),
        )
        .await?;
        transaction.publish_event(user_id, Event::AccountChanged);
    }
    transaction.commit().await
}

async fn enqueue_notice(
    transaction: &mut Transaction,
    user_id: UserId,
    notice: Notice,
) -> ApiResult<()> {
    let mail = Mail {
        to: get_user(transaction, user_id)
            .await?
            .email
            .as_str()
            .to_owned(),
        subject: notice.title.clone(),
        body: format!(
            "{}\n\nOpen Shopbell and go to Business > Settings > Subscription.\n",
            notice.body
        ),
    };
    transaction
        .enqueue_job(NewJob::new(user_id, &SendMail(mail)))
        .await?;
    let notification = PushNotification {
        title: notice.title,
        body: notice.body,
        badge_count: None,
        data: PushData::Subscription,
    };
    enqueue_push(transaction, user_id, notification).await
}

#[derive(Serialize, Deserialize)]
pub struct SendMail(pub Mail);

impl Job for SendMail {
    const KIND: &'static str = "send_mail";
    /// About a day of retries.
    const MAX_ATTEMPT_COUNT: i32 = 300;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        state.providers.mail.send_mail(self.0.clone()).await
    }
}
