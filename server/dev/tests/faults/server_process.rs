//! `shopbell-dev` as a child process on a database of its own.

use std::{
    cell::RefCell,
    fs::{self, File},
    process::{Child, Command},
};

use reqwest::{Client, Method, RequestBuilder, StatusCode};
use serde_json::Value;
use shopbell::{db::DatabaseAddress, server::install_tls_provider};
use shopbell_dev::{
    options::DEFAULT_DATABASE_URL,
    polling::{WAIT_TIMEOUT, wait_until},
};
use tempfile::TempDir;
use url::Url;
use uuid::Uuid;

pub struct ServerProcess {
    database_url: Url,
    directory: TempDir,
    http_client: Client,
    child: RefCell<Option<Child>>,
    /// `None` while the server is down, when another program may have its port.
    url: RefCell<Option<Url>>,
}

impl ServerProcess {
    pub async fn spawn() -> Self {
        install_tls_provider();
        let database_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.into());
        let mut database_url: Url = database_url.parse().unwrap();
        database_url.set_path(&format!("shopbell_test_{}", Uuid::new_v4().simple()));
        let client_builder = Client::builder().no_proxy().timeout(WAIT_TIMEOUT);
        let server = Self {
            database_url,
            directory: TempDir::new().unwrap(),
            http_client: client_builder.build().unwrap(),
            child: RefCell::default(),
            url: RefCell::default(),
        };
        server.start_process().await;
        server
    }

    fn build_command(&self) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_shopbell-dev"));
        command
            .env("DATABASE_URL", self.database_url.as_str())
            .env("STORAGE_URL", self.directory.path().join("storage"))
            .envs([("HOST", "127.0.0.1"), ("PORT", "0"), ("MEDIA_PORT", "0")])
            .env("SEED_DEMO", "false");
        command
    }

    /// Returns once the server is listening.
    pub async fn start_process(&self) {
        let output_path = self.directory.path().join("stdout");
        let error_path = self.directory.path().join("stderr");
        let child = self
            .build_command()
            .stdout(File::create(&output_path).unwrap())
            .stderr(
                File::options()
                    .create(true)
                    .append(true)
                    .open(error_path)
                    .unwrap(),
            )
            .spawn();
        self.child.replace(Some(child.unwrap()));
        wait_until("the server is listening", async || {
            self.assert_no_error_output();
            let output = fs::read_to_string(&output_path).unwrap();
            let url = output
                .lines()
                .find_map(|line| line.strip_prefix("Listening on "));
            self.url.replace(url.map(|url| url.parse().unwrap()));
            url.is_some()
        })
        .await;
    }

    /// Sends SIGKILL.
    pub fn kill_process(&self) {
        self.url.take();
        if let Some(mut child) = self.child.take() {
            child.kill().unwrap();
            child.wait().unwrap();
        }
    }

    /// The server writes only panics and fatal errors to standard error.
    pub fn assert_no_error_output(&self) {
        let output = fs::read_to_string(self.directory.path().join("stderr"));
        assert_eq!(output.unwrap(), "");
    }

    pub fn get_database_address(&self) -> DatabaseAddress {
        self.database_url.as_str().parse().unwrap()
    }

    #[cfg(target_os = "linux")]
    pub fn read_peak_memory_mib(&self) -> usize {
        let process_id = self.child.borrow().as_ref().unwrap().id();
        let status = fs::read_to_string(format!("/proc/{process_id}/status")).unwrap();
        let peak = status.lines().find_map(|line| line.strip_prefix("VmHWM:"));
        let peak_kib: usize = peak.unwrap().trim_end_matches("kB").trim().parse().unwrap();
        peak_kib / 1024
    }

    /// Returns `None` while the server is down.
    pub fn build_request(&self, method: Method, path: &str) -> Option<RequestBuilder> {
        let url = self.url.borrow().as_ref()?.join(path).unwrap();
        Some(self.http_client.request(method, url))
    }

    /// Repeats the request after a lost connection or a 503, as the app and a carrier do. Any other
    /// error fails the test. Returns the response's body.
    pub async fn send_until_acknowledged(
        &self,
        method: Method,
        path: &str,
        token: &str,
        body: Value,
    ) -> Value {
        let send_request = async || {
            let mut request = self.build_request(method.clone(), path)?.bearer_auth(token);
            if !body.is_null() {
                request = request.json(&body);
            }
            let response = request.send().await.ok()?;
            let status = response.status();
            let text = response.text().await.ok()?;
            (status != StatusCode::SERVICE_UNAVAILABLE).then_some((status, text))
        };
        let mut response = None;
        wait_until(&format!("{path} is acknowledged"), async || {
            response = send_request().await;
            response.is_some()
        })
        .await;
        let (status, text) = response.unwrap();
        assert!(status.is_success(), "{method} {path}: {status} {text}");
        serde_json::from_str(&text).unwrap_or_default()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.kill_process();
        // The command prints its own error.
        let _ = self.build_command().arg("drop-database").status();
    }
}
