//! Invalid and extreme values for each kind of field, and damaged files.

use std::io::Cursor;

use image::{ImageFormat, RgbImage};
use jiff::Timestamp;
use rand::prelude::*;
use serde_json::{Value, json};
use shopbell::http::pagination::encode_cursor;
use uuid::Uuid;

use super::{operations::Field, samples::Samples};
use crate::calls::fixtures::generate_tone;

const EXTREME_TIMES: [Timestamp; 3] = [Timestamp::MIN, Timestamp::UNIX_EPOCH, Timestamp::MAX];
/// Covers the dimensions or the audio format of most file types.
const HEADER_SIZE: usize = 36;
const RANDOM_DAMAGE_COUNT: usize = 12;

pub fn list_bad_values(field: &Field, samples: &Samples, rng: &mut StdRng) -> Vec<Value> {
    let format = field.schema["format"].as_str();
    let mut values = match (field.get_json_type(), format) {
        (_, Some("uuid")) => vec![json!(Uuid::nil())],
        (_, Some("date-time")) => EXTREME_TIMES.map(|time| json!(time)).into(),
        ("string", _) if field.get_name() == "cursor" => list_bad_cursors(),
        ("string", _) if field.schema["enum"].is_null() => list_bad_texts(rng),
        ("integer" | "number", _) => list_bad_numbers(),
        ("array", _) => vec![json!(vec![&samples.build_value(field)[0]; 1000])],
        _ => Vec::new(),
    };
    values.extend([json!("?"), json!(-1.5), json!([]), json!({}), Value::Null]);
    values
}

fn list_bad_numbers() -> Vec<Value> {
    let integers = [
        -1,
        0,
        255,
        i32::MAX.into(),
        u32::MAX.into(),
        i64::MIN,
        i64::MAX,
    ];
    integers
        .into_iter()
        .map(Value::from)
        .chain([json!(f64::MAX)])
        .collect()
}

fn list_bad_texts(rng: &mut StdRng) -> Vec<Value> {
    let mut texts = vec![
        json!(""),
        json!(" \u{200b}\u{202e}"),
        json!("\0"),
        json!("a\0b\r\nc"),
        json!("'\"%_\\$1{first_name}"),
        json!("+1;phone-context=+1;tel:"),
        json!("9".repeat(10_000)),
        // Normalization expands this character to 18.
        json!("\u{fdfa}".repeat(200)),
    ];
    // Random text does not compress, so it can exceed the size of an index entry.
    for length in [30, 200, 512, 1600] {
        let text: String = (0..length).map(|_| rng.random::<char>()).collect();
        texts.push(json!(text));
    }
    texts
}

/// Well-formed cursors whose sort key PostgreSQL may refuse.
fn list_bad_cursors() -> Vec<Value> {
    let id = Uuid::nil();
    let mut keys = vec![json!("\0"), json!(["\0", id])];
    for time in [Timestamp::MIN, Timestamp::MAX] {
        keys.extend([json!([time, id]), json!({ "After": [time, id] })]);
    }
    keys.iter().map(|key| json!(encode_cursor(key))).collect()
}

pub fn list_damaged_images(rng: &mut StdRng) -> Vec<Vec<u8>> {
    let formats = [
        ImageFormat::Gif,
        ImageFormat::Jpeg,
        ImageFormat::Png,
        ImageFormat::WebP,
    ];
    let copies = formats.map(|format| {
        let mut file = Cursor::new(Vec::new());
        RgbImage::new(16, 16).write_to(&mut file, format).unwrap();
        list_damaged_copies(file.get_ref(), rng)
    });
    copies.concat()
}

pub fn list_damaged_recordings(rng: &mut StdRng) -> Vec<Vec<u8>> {
    let wav_file = generate_tone(400.0, 200).encode_wav().unwrap();
    let files = [&wav_file[..], include_bytes!("../../fixtures/tone.m4a")];
    files.map(|file| list_damaged_copies(file, rng)).concat()
}

/// Each copy is truncated, or has one header byte zeroed, or one random byte overwritten.
fn list_damaged_copies(file: &[u8], rng: &mut StdRng) -> Vec<Vec<u8>> {
    let header_changes = (0..HEADER_SIZE.min(file.len())).map(|index| (index, 0));
    let random_changes =
        (0..RANDOM_DAMAGE_COUNT).map(|_| (rng.random_range(0..file.len()), u8::MAX));
    let copies = header_changes.chain(random_changes).map(|(index, byte)| {
        let mut copy = file.to_vec();
        copy[index] = byte;
        copy
    });
    copies.chain([file[..file.len() / 2].to_vec()]).collect()
}
