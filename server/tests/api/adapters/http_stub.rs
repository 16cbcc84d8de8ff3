use std::{net::TcpListener, sync::Arc};

use actix_web::{
    App, HttpRequest, HttpResponse, HttpServer,
    dev::ServerHandle,
    http::{StatusCode, header::HeaderMap},
    web::{self, Bytes, ServiceConfig},
};
use parking_lot::Mutex;
use serde_json::Value;

/// Serves some routes on a free loopback port until it is dropped.
pub struct LocalServer {
    pub url: String,
    handle: ServerHandle,
}

impl LocalServer {
    pub fn spawn(configure_routes: impl Fn(&mut ServiceConfig) + Clone + Send + 'static) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let server = HttpServer::new(move || App::new().configure(&configure_routes))
            .workers(1)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run();
        let handle = server.handle();
        tokio::spawn(server);
        Self { url, handle }
    }
}

impl Drop for LocalServer {
    fn drop(&mut self) {
        tokio::spawn(self.handle.stop(false));
    }
}

#[derive(Clone)]
pub struct RecordedRequest {
    pub path: String,
    pub body: Bytes,
    headers: HeaderMap,
}

impl RecordedRequest {
    pub fn get_header(&self, name: &str) -> &str {
        self.headers.get(name).unwrap().to_str().unwrap()
    }

    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }
}

/// Records every request and answers each with the same response.
pub struct HttpStub {
    pub server: LocalServer,
    requests: Arc<Mutex<Vec<RecordedRequest>>>,
}

impl HttpStub {
    pub fn spawn(status: u16, response_body: impl ToString) -> Self {
        let status = StatusCode::from_u16(status).unwrap();
        let response_body = response_body.to_string();
        let requests = Arc::new(Mutex::new(Vec::new()));
        let recorded_requests = requests.clone();
        let handle_request = move |request: HttpRequest, body: Bytes| {
            recorded_requests.lock().push(RecordedRequest {
                path: request.path().to_owned(),
                headers: request.headers().clone(),
                body,
            });
            std::future::ready(HttpResponse::build(status).body(response_body.clone()))
        };
        let server = LocalServer::spawn(move |config| {
            config.default_service(web::to(handle_request.clone()));
        });
        Self { server, requests }
    }

    pub fn get_last_request(&self) -> RecordedRequest {
        self.requests.lock().last().unwrap().clone()
    }
}
