use image::{DynamicImage, ImageFormat};
use serde_json::Value;
use shopbell::providers::messaging::{InboundMessage, MediaPart};
use shopbell_dev::seed::media::{SINK_IMAGE, build_contact_card_part, build_image_part};

use super::{
    CUSTOMER, TestLine,
    attachments::{download_file, encode_image},
};

async fn receive_attachment(line: &TestLine, part: MediaPart) -> Value {
    let message = InboundMessage {
        from: CUSTOMER.into(),
        to: line.owner.e164.parse().unwrap(),
        body: String::new(),
        media: vec![part],
        carrier_ref: None,
    };
    line.app
        .get_carrier_event_handler()
        .handle_message(message)
        .await
        .unwrap();
    line.fetch_conversation(CUSTOMER).await[0]["attachments"][0].clone()
}

#[tokio::test]
async fn picture_gets_a_thumbnail() {
    let line = TestLine::spawn().await;

    let attachment = receive_attachment(&line, build_image_part(SINK_IMAGE)).await;

    let content = download_file(&line, &attachment["thumbnailUrl"]).await;
    assert_eq!(attachment["width"], 1200);
    assert_eq!(image::load_from_memory(&content).unwrap().width(), 640);
}

#[tokio::test]
async fn gif_is_stored_unchanged() {
    let line = TestLine::spawn().await;
    let content = encode_image(DynamicImage::new_rgba8(8, 8), ImageFormat::Gif);
    let part = MediaPart {
        content_type: "image/gif".into(),
        file_name: None,
        content: content.clone().into(),
    };

    let attachment = receive_attachment(&line, part).await;

    assert_eq!(attachment["kind"], "image");
    assert_eq!(download_file(&line, &attachment["url"]).await, content);
}

#[tokio::test]
async fn contact_card_is_stored_as_a_file() {
    let (line, part) = (TestLine::spawn().await, build_contact_card_part());

    let attachment = receive_attachment(&line, part.clone()).await;

    assert_eq!(attachment["kind"], "file");
    assert_eq!(attachment["fileName"], "Dana Reyes.vcf");
    assert_eq!(download_file(&line, &attachment["url"]).await, part.content);
}

#[tokio::test]
async fn corrupt_picture_is_stored_as_a_file() {
    let line = TestLine::spawn().await;

    let attachment = receive_attachment(&line, build_image_part(&SINK_IMAGE[..100])).await;

    assert_eq!(attachment["kind"], "file");
}
