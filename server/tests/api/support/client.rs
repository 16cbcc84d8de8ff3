use bytes::Bytes;
use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;
use url::Url;

use super::{EventSocket, WAIT_TIMEOUT};

#[derive(Clone)]
pub struct ApiClient {
    pub base_url: Url,
    pub token: Option<String>,
    http_client: reqwest::Client,
}

impl ApiClient {
    pub fn new(base_url: Url) -> Self {
        let builder = reqwest::Client::builder()
            .tls_certs_only([])
            .no_proxy()
            .redirect(reqwest::redirect::Policy::none());
        Self {
            base_url,
            token: None,
            http_client: builder.timeout(WAIT_TIMEOUT).build().unwrap(),
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    /// For a request with its own headers or body. Send it with [`ApiResponse::fetch_from`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, self.base_url.join(path).unwrap());
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(Method::GET, path)).await
    }

    /// Returns the `items` of a list.
    pub async fn get_items(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_success()["items"]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(Method::DELETE, path)).await
    }

    /// Returns once the socket is subscribed.
    pub async fn open_event_socket(&self) -> EventSocket {
        EventSocket::connect(self).await.unwrap()
    }
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl ApiResponse {
    pub async fn fetch_from(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap();
        Self {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }

    pub fn is_success(&self) -> bool {
        (200..300).contains(&self.status)
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.is_success(), "status {}: {}", self.status, self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }
}
