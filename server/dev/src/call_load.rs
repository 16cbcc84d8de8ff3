//! Measures audio relay under load, against a running dev server.
//!
//! Both ends of each call are WebRTC clients, so a frame is decrypted and encrypted on its way
//! through the server. The measured delay also includes both clients.

use std::time::Duration;

use anyhow::Context;
use clap::Args;
use futures_util::future::try_join_all;
use serde::Serialize;
use serde_json::{Value, json};
use shopbell::audio::FRAME_SIZE;
use tokio::time::{Instant, interval_at, sleep_until, timeout};
use url::Url;

use crate::phone_client::PhoneClient;

const FRAMES_PER_SECOND: u32 = 50;
/// A frame that has not arrived this long after the last one was sent is lost.
const ARRIVAL_TIMEOUT: Duration = Duration::from_secs(1);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Args)]
pub struct CallLoadOptions {
    #[arg(long, default_value = "http://127.0.0.1:8080")]
    url: Url,
    #[arg(long, default_value_t = 200)]
    call_count: u32,
    #[arg(long, default_value_t = 60)]
    duration_seconds: u32,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct CallLoadReport {
    sent_frame_count: usize,
    lost_frame_count: usize,
    median_delay_ms: f64,
    p99_delay_ms: f64,
}

pub async fn measure_call_load(options: &CallLoadOptions) -> anyhow::Result<CallLoadReport> {
    let client = reqwest::Client::builder().no_proxy().build()?;
    let mut phones = Vec::new();
    for _ in 0..options.call_count {
        phones.extend(connect_call(&client, &options.url).await?);
    }

    let (epoch, frame_count) = (Instant::now(), options.duration_seconds * FRAMES_PER_SECOND);
    let sent_frame_count = phones.len() * frame_count as usize;
    let tasks = phones
        .into_iter()
        .map(|phone| tokio::spawn(exchange_frames(phone, epoch, frame_count)));
    let mut delays = Vec::new();
    for result in try_join_all(tasks).await? {
        delays.extend(result?);
    }
    delays.sort_unstable();
    let get_percentile = |percent: usize| {
        let delay = delays.get(delays.len() * percent / 100);
        anyhow::Ok(delay.context("no frame arrived")?.as_secs_f64() * 1000.0)
    };
    Ok(CallLoadReport {
        sent_frame_count,
        lost_frame_count: sent_frame_count - delays.len(),
        median_delay_ms: get_percentile(50)?,
        p99_delay_ms: get_percentile(99)?,
    })
}

/// Returns both ends of a call to a new owner, once audio flows between them.
async fn connect_call(client: &reqwest::Client, url: &Url) -> anyhow::Result<[PhoneClient; 2]> {
    let post_json = async |path: &str, token: &str, body: Value| {
        let request = client.post(url.join(path)?).bearer_auth(token).json(&body);
        anyhow::Ok(
            request
                .send()
                .await?
                .error_for_status()?
                .json::<Value>()
                .await?,
        )
    };
    let account = post_json("/dev/accounts", "", json!({})).await?;
    let token = get_string(&account["token"])?;
    let request = json!({ "from": "+14155550177", "to": account["e164"] });
    let customer_call = post_json("/dev/calls", token, request).await?;
    let response = client
        .get(url.join("/calls/live")?)
        .bearer_auth(token)
        .send();
    let live_calls: Value = response.await?.json().await?;

    let connect_phone = async |path: String| {
        let mut phone = PhoneClient::create_offer().await?;
        let response = post_json(&path, token, json!({ "offer": phone.offer })).await?;
        phone.accept_answer(get_string(&response["answer"])?)?;
        anyhow::Ok(phone)
    };
    let call_id = get_string(&live_calls["items"][0]["id"])?;
    let owner = connect_phone(format!("/calls/{call_id}/answer")).await?;
    let customer_call_id = get_string(&customer_call["id"])?;
    let mut customer = connect_phone(format!("/dev/calls/{customer_call_id}/audio")).await?;
    timeout(CONNECT_TIMEOUT, wait_for_audio_path(&owner, &mut customer)).await??;
    Ok([owner, customer])
}

fn get_string(value: &Value) -> anyhow::Result<&str> {
    value.as_str().context("response lacks a string field")
}

/// Probes with frames of one sample, which the measurement ignores.
async fn wait_for_audio_path(
    sender: &PhoneClient,
    receiver: &mut PhoneClient,
) -> anyhow::Result<()> {
    let mut probes = tokio::time::interval(Duration::from_millis(5));
    while !receiver
        .frames
        .try_recv()
        .is_ok_and(|frame| frame.len() == 1)
    {
        sender.send_frame(&[0])?;
        probes.tick().await;
    }
    Ok(())
}

/// Sends frames that hold their send time, and returns the delay of each one received.
async fn exchange_frames(
    mut phone: PhoneClient,
    epoch: Instant,
    frame_count: u32,
) -> anyhow::Result<Vec<Duration>> {
    let period = Duration::from_secs(1) / FRAMES_PER_SECOND;
    // Real calls are not in phase with each other.
    let mut ticks = interval_at(epoch + period.mul_f64(rand::random()), period);
    let deadline = epoch + period * frame_count + ARRIVAL_TIMEOUT;
    let (mut sent_count, mut delays) = (0, Vec::new());
    loop {
        tokio::select! {
            _ = ticks.tick(), if sent_count < frame_count => {
                phone.send_frame(&encode_send_time(epoch.elapsed()))?;
                sent_count += 1;
            }
            Some(frame) = phone.frames.recv() => {
                delays.extend(decode_send_time(&frame).map(|time| epoch.elapsed() - time));
            }
            () = sleep_until(deadline) => break,
        }
    }
    phone.close_connection()?;
    Ok(delays)
}

fn encode_send_time(time: Duration) -> Vec<u8> {
    format!("{:0FRAME_SIZE$}", time.as_micros()).into_bytes()
}

/// Returns `None` for other audio, such as ringback.
fn decode_send_time(frame: &[u8]) -> Option<Duration> {
    Some(Duration::from_micros(
        str::from_utf8(frame).ok()?.parse().ok()?,
    ))
}
