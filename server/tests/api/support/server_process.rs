use std::process::{ExitStatus, Stdio};
use std::sync::{Arc, Mutex};

use axum::http::Method;
use reqwest::{RequestBuilder, Response};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::{Child, Command};
use tokio_tungstenite::tungstenite::ClientRequestBuilder;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestApp, TestUser, WalkBuilder, create_http_client, wait_until};

const READY_PREFIX: &str = "listening on http://";

/// The server binary, with its job workers, on the database and stand-ins of a `TestApp`.
pub struct ServerProcess {
    pub address: String,
    child: Child,
    log: Arc<Mutex<String>>,
}

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        Self::with_variables(app, &[]).await
    }

    pub async fn with_variables(app: &TestApp, overrides: &[(&str, &str)]) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_turas-server"))
            .env_remove("RUST_LOG")
            .envs(&app.variables)
            .envs(overrides.iter().copied())
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = lines
                .next_line()
                .await
                .unwrap()
                .expect("the server exited at start");
            if let Some((_, address)) = line.split_once(READY_PREFIX) {
                break address.to_owned();
            }
        };
        let process = Self {
            address,
            child,
            log: Arc::default(),
        };
        let log = process.log.clone();
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                log.lock().unwrap().extend([line.as_str(), "\n"]);
            }
        });
        process
    }

    pub fn log(&self) -> String {
        self.log.lock().unwrap().clone()
    }

    pub async fn wait_for_log(&self, text: &str) {
        wait_until(&format!("the log contains {text:?}"), async || {
            self.log().contains(text)
        })
        .await;
    }

    pub fn request(&self, user: &TestUser, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        create_http_client()
            .request(method, url)
            .bearer_auth(&user.token)
    }

    pub async fn put_walk(&self, user: &TestUser, walk: WalkBuilder) -> reqwest::Result<Response> {
        let path = format!("/walks/{}", walk.local_id);
        self.request(user, Method::PUT, &path)
            .json(&walk.build())
            .send()
            .await
    }

    /// Retries like the app, because a pooled database connection may be closed after an outage.
    pub async fn open_live_updates(
        &self,
        user: &TestUser,
    ) -> WebSocketStream<MaybeTlsStream<TcpStream>> {
        let url = format!("ws://{}/community/live", self.address);
        let request = ClientRequestBuilder::new(url.parse().unwrap())
            .with_header("authorization", format!("Bearer {}", user.token));
        let mut connection = None;
        wait_until("the WebSocket opens", async || {
            connection = connect_async(request.clone()).await.ok();
            connection.is_some()
        })
        .await;
        connection.unwrap().0
    }

    pub async fn send_sigterm(&self) {
        self.send_signal("TERM").await;
    }

    pub async fn send_sigkill(&self) {
        self.send_signal("KILL").await;
    }

    pub async fn wait_for_exit(mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }

    /// Uses the shell's built-in `kill`, because minimal systems lack the executable.
    async fn send_signal(&self, name: &str) {
        let command = format!("kill -s {name} {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &command])
                .status()
                .await
                .unwrap()
                .success()
        );
    }
}
