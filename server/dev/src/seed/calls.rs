//! The demo business's calls, voicemails and greeting.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use shopbell::{
    audio::AudioClip,
    calls::{
        CallHeader, CallOutcome, CallProgress, EndReason, insert_call, store_name, store_outcome,
    },
    contacts::record_contact_activity,
    db::{
        ids::{CallId, UserId},
        schema::{calls, voicemails},
    },
    messages::Direction,
    phone::RemoteAddress,
    routing::RoutingReason,
    state::AppState,
    threads::{get_or_create_thread, set_needs_reply},
    voicemails::{create_voicemail, store_greeting, write_recording},
};

use self::DemoKind::{Answered, Missed, Outgoing, Screened, Spam, Untranscribed, Voicemail};
use crate::fakes::{
    speech::encode_transcript,
    speech_clips::{self, SpeechClip},
};

#[derive(Clone, Copy)]
enum DemoKind {
    /// Holds the duration in seconds.
    Answered(i32),
    /// Holds the duration in seconds.
    Outgoing(i32),
    Missed,
    Spam,
    Voicemail(RoutingReason, SpeechClip),
    Untranscribed(SpeechClip),
    /// Holds the stated name, and the message left after the owner declined.
    Screened(SpeechClip, SpeechClip),
}

/// Calls up to this age in minutes are unread and need a reply.
const MAX_UNREAD_AGE: i64 = 60;

/// Remote number, age in minutes and kind.
#[rustfmt::skip]
const CALLS: [(&str, i64, DemoKind); 12] = [
    ("+14155550149", 4, Voicemail(RoutingReason::Available, speech_clips::BEN)),
    ("+14155550156", 45, Voicemail(RoutingReason::DoNotDisturb, speech_clips::JAMES)),
    ("+14155550114", 54, Missed),
    ("+17025550199", 131, Spam),
    ("+14155550131", 219, Outgoing(252)),
    ("+16285550109", 315, Screened(speech_clips::DANA_NAME, speech_clips::DANA)),
    ("+14155550125", 1141, Voicemail(RoutingReason::OffHours, speech_clips::TOM)),
    ("+14155550163", 1260, Answered(158)),
    ("+14155550118", 1291, Voicemail(RoutingReason::DoNotDisturb, speech_clips::MARIA)),
    ("+14155550118", 1309, Missed),
    ("+14155550110", 4380, Untranscribed(speech_clips::SUPPLIER)),
    ("+14155550114", 5700, Voicemail(RoutingReason::Available, speech_clips::MARCUS)),
];

impl DemoKind {
    fn get_result(self) -> (CallOutcome, Option<RoutingReason>, Option<EndReason>) {
        use EndReason::{Declined, NoAnswer, OwnerHungUp, RemoteHungUp};
        use RoutingReason::{Available, Muted, UnknownCaller};
        match self {
            Answered(_) => (CallOutcome::Answered, Some(Available), Some(RemoteHungUp)),
            Outgoing(_) => (CallOutcome::Answered, None, Some(OwnerHungUp)),
            Missed => (CallOutcome::Missed, Some(Available), Some(NoAnswer)),
            Spam => (CallOutcome::Blocked, Some(RoutingReason::Spam), None),
            Voicemail(Available, _) => (CallOutcome::Voicemail, Some(Available), Some(NoAnswer)),
            Voicemail(reason, _) => (CallOutcome::Voicemail, Some(reason), None),
            Untranscribed(_) => (CallOutcome::Voicemail, Some(Muted), Some(NoAnswer)),
            Screened(..) => (CallOutcome::Voicemail, Some(UnknownCaller), Some(Declined)),
        }
    }

    fn build_voicemail_audio(self) -> Option<AudioClip> {
        match self {
            Voicemail(_, clip) | Screened(_, clip) => Some(build_transcribable_audio(clip)),
            Untranscribed(clip) => Some(clip.decode_audio()),
            _ => None,
        }
    }
}

fn build_transcribable_audio(clip: SpeechClip) -> AudioClip {
    encode_transcript(clip.transcript).append_clip(&clip.decode_audio())
}

pub async fn seed_calls(state: &AppState, user_id: UserId) -> anyhow::Result<()> {
    for (number, age_minutes, kind) in CALLS {
        store_demo_call(state, user_id, number.to_owned().into(), age_minutes, kind).await?;
    }
    mark_old_calls_read(state, user_id).await?;
    Ok(store_greeting(state, user_id, &speech_clips::GREETING.decode_audio(), None).await?)
}

async fn store_demo_call(
    state: &AppState,
    user_id: UserId,
    remote_number: RemoteAddress,
    age_minutes: i64,
    kind: DemoKind,
) -> anyhow::Result<()> {
    let (outcome, routing_reason, end_reason) = kind.get_result();
    let mut transaction = state.begin_transaction().await?;
    let header = CallHeader {
        id: CallId::generate_id(),
        user_id,
        thread_id: get_or_create_thread(&mut transaction, user_id, &remote_number).await?,
        remote_number,
        direction: routing_reason.map_or(Direction::Out, |_| Direction::In),
        routing_reason,
        is_silent: routing_reason == Some(RoutingReason::Muted),
        spam_score: if matches!(kind, Spam) { 0.9 } else { 0.0 },
        at: state.now() - SignedDuration::from_mins(age_minutes),
    };
    let mut progress = CallProgress {
        end_reason,
        ..CallProgress::NEVER_STARTED
    };
    if let Answered(seconds) | Outgoing(seconds) = kind {
        (progress.connected_at, progress.duration_seconds) = (Some(header.at), seconds);
    }
    insert_call(&mut transaction, &header, progress).await?;
    store_outcome(&mut transaction, &header, progress, outcome).await?;
    if let Some(recording) = kind.build_voicemail_audio() {
        write_recording(state, &header.get_voicemail_key(), &recording).await?;
        create_voicemail(&mut transaction, &header.build_voicemail(), &recording).await?;
    }
    if age_minutes <= MAX_UNREAD_AGE {
        set_needs_reply(&mut transaction, user_id, header.thread_id, header.at).await?;
    }
    record_contact_activity(&transaction, user_id, &header.remote_number, header.at).await?;
    transaction.commit().await?;
    if let Screened(name, _) = kind {
        store_name(state, &header, &build_transcribable_audio(name)).await?;
    }
    Ok(())
}

async fn mark_old_calls_read(state: &AppState, user_id: UserId) -> anyhow::Result<()> {
    let cutoff = state.now() - SignedDuration::from_mins(MAX_UNREAD_AGE);
    let mut connection = state.get_connection().await?;
    diesel::update(calls::table)
        .filter(calls::user_id.eq(user_id).and(calls::at.lt(cutoff)))
        .set(calls::is_read.eq(true))
        .execute(&mut connection)
        .await?;
    diesel::update(voicemails::table)
        .filter(
            voicemails::user_id
                .eq(user_id)
                .and(voicemails::at.lt(cutoff)),
        )
        .set(voicemails::is_read.eq(true))
        .execute(&mut connection)
        .await?;
    Ok(())
}
