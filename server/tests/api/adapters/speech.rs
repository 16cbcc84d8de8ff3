use serde_json::json;
use shopbell::{adapters::speech::SpeechClient, providers::speech::SpeechProvider};

use super::{assert_error_contains, http_stub::HttpStub, parse_args};

const WAV: &str = "RIFF....WAVE";

fn build_client(url: &str) -> anyhow::Result<SpeechClient> {
    let args = parse_args(&[
        &format!("--speech-url={url}"),
        "--speech-api-key=test-key",
        "--speech-transcription-model=transcriber",
        "--speech-synthesis-model=synthesizer",
        "--speech-voice=alto",
        "--speech-language=fr",
    ]);
    Ok(SpeechClient::from_args(&args)?.unwrap())
}

async fn transcribe_with(stub: &HttpStub) -> anyhow::Result<String> {
    build_client(&stub.server.url)?
        .transcribe_audio(WAV.into())
        .await
}

#[tokio::test]
async fn transcription_request_carries_the_file_and_settings() {
    let stub = HttpStub::spawn(200, json!({ "text": "Hello" }));

    transcribe_with(&stub).await.unwrap();

    let request = stub.get_last_request();
    assert_eq!(request.path, "/v1/audio/transcriptions");
    assert_eq!(request.get_header("authorization"), "Bearer test-key");
    let form = String::from_utf8_lossy(&request.body);
    for expected_field in [
        "name=\"model\"\r\n\r\ntranscriber\r\n",
        "name=\"language\"\r\n\r\nfr\r\n",
        "name=\"file\"; filename=\"recording.wav\"\r\nContent-Type: audio/wav\r\n\r\nRIFF....WAVE",
    ] {
        assert!(form.contains(expected_field), "{form}");
    }
}

#[tokio::test]
async fn transcript_loses_segment_breaks_and_silence_markers() {
    let stub = HttpStub::spawn(
        200,
        json!({ "text": " It's Ana.\n [BLANK_AUDIO]\n Call me.\n" }),
    );

    assert_eq!(transcribe_with(&stub).await.unwrap(), "It's Ana. Call me.");
}

#[tokio::test]
async fn error_body_with_status_200_fails_the_transcription() {
    let stub = HttpStub::spawn(200, json!({ "error": "failed to read WAV file" }));

    assert_error_contains(transcribe_with(&stub).await, "no text field");
}

#[tokio::test]
async fn error_status_fails_the_transcription() {
    let stub = HttpStub::spawn(500, json!({ "text": "" }));

    assert_error_contains(transcribe_with(&stub).await, "500 Internal Server Error");
}

#[tokio::test]
async fn synthesis_requests_a_wav_file_under_the_base_path() {
    let stub = HttpStub::spawn(200, WAV);
    let client = build_client(&format!("{}/speech", stub.server.url)).unwrap();

    let wav = client.synthesize_speech("We're closed").await.unwrap();

    let request = stub.get_last_request();
    assert_eq!(wav, WAV);
    assert_eq!(request.path, "/speech/v1/audio/speech");
    assert_eq!(
        request.parse_json(),
        json!({
            "model": "synthesizer",
            "voice": "alto",
            "input": "We're closed",
            "response_format": "wav",
        })
    );
}

#[tokio::test]
async fn synthesis_in_another_format_is_an_error() {
    let stub = HttpStub::spawn(200, "ID3");
    let client = build_client(&stub.server.url).unwrap();

    assert_error_contains(client.synthesize_speech("Hello").await, "not a WAV file");
}

#[test]
fn invalid_url_error_names_the_variable() {
    for url in ["localhost:8000", "http://localhost:8000/v1/"] {
        assert_error_contains(build_client(url), "SPEECH_URL");
    }
}

#[test]
fn speech_is_disabled_without_a_url() {
    assert!(SpeechClient::from_args(&parse_args(&[])).unwrap().is_none());
}

#[test]
fn missing_model_error_names_the_variable() {
    let result = SpeechClient::from_args(&parse_args(&["--speech-url=http://localhost"]));

    assert_error_contains(result, "SPEECH_TRANSCRIPTION_MODEL");
}
