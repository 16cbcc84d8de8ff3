use std::io::Cursor;

use bytes::Bytes;
use image::{
    DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage,
    codecs::jpeg::JpegEncoder,
};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use shopbell_dev::fakes::messaging::MAX_MEDIA_SIZE;
use uuid::Uuid;

use super::{CUSTOMER, TestLine, collect_field};
use crate::support::{ApiClient, ApiResponse};

const LOCATION: &[u8] = b"37.7749 N 122.4194 W";

/// A big-endian TIFF header, orientation 6, and a GPS directory whose area name is `LOCATION`.
fn build_exif() -> Vec<u8> {
    let header: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x02\
        \x01\x12\0\x03\0\0\0\x01\0\x06\0\0\
        \x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0\
        \0\x01\0\x1c\0\x07\0\0\0\x14\0\0\0\x38\0\0\0\0";
    [header, LOCATION].concat()
}

/// 80×40 pixels with a white left half, which the orientation tag turns to the top.
fn build_rotated_photo() -> Vec<u8> {
    let pixels = RgbImage::from_fn(80, 40, |x, _| Rgb([if x < 40 { 255 } else { 0 }; 3]));
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    encoder.set_exif_metadata(build_exif()).unwrap();
    pixels.write_with_encoder(encoder).unwrap();
    content
}

pub fn encode_image(image: DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.write_to(&mut content, format).unwrap();
    content.into_inner()
}

/// Noise compresses badly: about 0.7 bytes per pixel.
fn build_noise_photo(side_length: u32) -> Vec<u8> {
    let mut pixels = RgbImage::new(side_length, side_length);
    aws_lc_rs::rand::fill(&mut pixels).unwrap();
    encode_image(pixels.into(), ImageFormat::Jpeg)
}

async fn upload_file(client: &ApiClient, content: Vec<u8>) -> ApiResponse {
    let form = Form::new().part("file", Part::bytes(content).file_name("photo.jpg"));
    ApiResponse::fetch_from(
        client
            .build_request(Method::POST, "/attachments")
            .multipart(form),
    )
    .await
}

pub async fn upload_sample_image(client: &ApiClient) -> Value {
    upload_file(client, build_rotated_photo())
        .await
        .expect_success()
}

pub async fn download_file(client: &ApiClient, url: &Value) -> Bytes {
    let response = client.get(url.as_str().unwrap()).await;
    assert_eq!(response.status, 200);
    response.bytes
}

async fn post_picture_text(client: &ApiClient, attachments: &[Value]) -> ApiResponse {
    let attachment_ids = collect_field(attachments, "/id");
    let request = json!({ "id": Uuid::new_v4(), "remoteNumber": CUSTOMER, "body": "", "attachmentIds": attachment_ids });
    client.post("/messages", request).await
}

/// Returns the sizes of the stored pictures and of those that the carrier got, each in total.
async fn send_noise_photos(side_lengths: &[u32]) -> (usize, usize) {
    let (line, mut attachments) = (TestLine::spawn().await, Vec::new());
    for &side_length in side_lengths {
        attachments.push(
            upload_file(&line, build_noise_photo(side_length))
                .await
                .expect_success(),
        );
    }
    post_picture_text(&line, &attachments)
        .await
        .expect_success();
    let accepted_text = &line.fetch_accepted_texts().await[0];
    let (mut stored_size, mut carrier_size) = (0, 0);
    for (index, attachment) in attachments.iter().enumerate() {
        stored_size += download_file(&line, &attachment["url"]).await.len();
        carrier_size += download_file(&line, &accepted_text["mediaUrls"][index])
            .await
            .len();
    }
    (stored_size, carrier_size)
}

#[tokio::test]
async fn rotated_photo_is_stored_upright() {
    let line = TestLine::spawn().await;

    let attachment = upload_sample_image(&line).await;

    let image = image::load_from_memory(&download_file(&line, &attachment["url"]).await).unwrap();
    assert_eq!(image.dimensions(), (40, 80));
    assert!(image.get_pixel(20, 10)[0] > 200 && image.get_pixel(20, 70)[0] < 50);
}

#[tokio::test]
async fn location_is_removed_before_a_photo_is_stored_or_sent() {
    let line = TestLine::spawn().await;
    let has_location = |content: &[u8]| {
        content
            .windows(LOCATION.len())
            .any(|bytes| bytes == LOCATION)
    };

    let message = post_picture_text(&line, &[upload_sample_image(&line).await])
        .await
        .expect_success();

    assert!(has_location(&build_rotated_photo()));
    for text in [&message, &line.fetch_accepted_texts().await[0]] {
        assert!(!has_location(
            &download_file(&line, &text["mediaUrls"][0]).await
        ));
    }
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let line = TestLine::spawn().await;

    let content = encode_image(DynamicImage::new_rgba8(8, 8), ImageFormat::Png);
    let attachment = upload_file(&line, content).await.expect_success();

    let image = image::load_from_memory(&download_file(&line, &attachment["url"]).await).unwrap();
    assert_eq!(image.get_pixel(0, 0).0, [255; 4]);
}

#[tokio::test]
async fn large_photo_is_reduced_only_for_the_carrier() {
    let (stored_size, carrier_size) = send_noise_photos(&[1100]).await;

    assert!(stored_size > MAX_MEDIA_SIZE, "{stored_size}");
    assert!(carrier_size <= MAX_MEDIA_SIZE, "{carrier_size}");
}

#[tokio::test]
async fn photos_of_one_text_share_the_carrier_limit() {
    let (stored_size, carrier_size) = send_noise_photos(&[780, 780]).await;

    assert!(stored_size > MAX_MEDIA_SIZE, "{stored_size}");
    assert!(carrier_size <= MAX_MEDIA_SIZE, "{carrier_size}");
}

#[tokio::test]
async fn file_that_is_no_image_is_refused() {
    let line = TestLine::spawn().await;

    for content in [b"".as_slice(), b"<svg/>", b"\xff\xd8\xff\xe0 not a photo"] {
        upload_file(&line, content.into())
            .await
            .assert_error(400, "invalid_image");
    }
}

#[tokio::test]
async fn truncated_photo_is_refused() {
    let line = TestLine::spawn().await;
    let mut content = build_noise_photo(200);

    content.truncate(content.len() / 2);

    upload_file(&line, content)
        .await
        .assert_error(400, "invalid_image");
}

#[tokio::test]
async fn file_above_five_megabytes_is_refused() {
    let line = TestLine::spawn().await;
    let mut content = build_rotated_photo();

    content.resize(5 * 1024 * 1024 + 1, 0);

    upload_file(&line, content)
        .await
        .assert_error(413, "image_too_large");
}

#[tokio::test]
async fn small_file_that_declares_huge_dimensions_is_refused() {
    let line = TestLine::spawn().await;
    let mut content = build_rotated_photo();
    let frame_index = content
        .windows(2)
        .position(|marker| marker == b"\xff\xc0")
        .unwrap();

    content[frame_index + 5..][..4].copy_from_slice(&12_000_u16.to_be_bytes().repeat(2));

    upload_file(&line, content)
        .await
        .assert_error(400, "image_dimensions_too_large");
}

#[tokio::test]
async fn attachment_of_another_owner_cannot_be_sent() {
    let line = TestLine::spawn().await;
    let other_owner = line.app.create_owner().await;

    let response = post_picture_text(&other_owner, &[upload_sample_image(&line).await]).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn cleanup_deletes_only_unused_uploads() {
    let line = TestLine::spawn().await;
    let unused_upload = upload_sample_image(&line).await;
    let message = post_picture_text(&line, &[upload_sample_image(&line).await])
        .await
        .expect_success();
    let draft = json!({ "name": "", "labelIds": [], "body": "", "attachmentId": upload_sample_image(&line).await["id"] });
    let campaign = line.post("/campaigns", draft).await.expect_success();

    line.set_local_time(8, "10:00");
    line.app.run_maintenance_jobs().await;

    for (url, expected_status) in [
        (&unused_upload["url"], 404),
        (&message["mediaUrls"][0], 200),
        (&campaign["mediaUrl"], 200),
    ] {
        assert_eq!(
            line.get(url.as_str().unwrap()).await.status,
            expected_status
        );
    }
}
