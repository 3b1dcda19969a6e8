mod accounts;
mod app;
mod database;
mod jobs;
mod mail_server;
mod operations;
mod server_process;
mod storage_server;
mod tcp_proxy;
mod tls_proxy;
mod user;
mod user_lock;
mod walk_builder;

use std::time::Duration;

use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::net::TcpListener;
use turas_server::error::{ErrorBody, ErrorCode};

pub use self::app::{START_TIME, TestApp};
pub use self::database::TestDatabase;
pub use self::operations::{Operation, list_operations};
pub use self::server_process::ServerProcess;
pub use self::tcp_proxy::TcpProxy;
pub use self::tls_proxy::{TlsNegotiation, TlsProxy};
pub use self::user::{NEW_PASSWORD, PASSWORD, TestUser};
pub use self::user_lock::{block_uploads, wait_for_blocked_upload};
pub use self::walk_builder::WalkBuilder;

/// Only a failing test reaches this timeout, so it is long enough for a loaded machine.
const WAIT_TIMEOUT: Duration = Duration::from_mins(1);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

pub fn get_time_minutes_ago(minutes: i64) -> DateTime<Utc> {
    START_TIME - TimeDelta::minutes(minutes)
}

/// Polls `condition` until it holds.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}

#[track_caller]
pub fn assert_error(response: &TestResponse, status: StatusCode, code: ErrorCode) {
    response.assert_status(status);
    assert_eq!(response.json::<ErrorBody>().code, code);
}

#[track_caller]
pub fn assert_invalid_value(response: &TestResponse, field: &str) {
    assert_error(
        response,
        StatusCode::UNPROCESSABLE_ENTITY,
        ErrorCode::InvalidValue,
    );
    assert_eq!(response.json::<ErrorBody>().field.as_deref(), Some(field));
}

pub async fn download_file(url: &str) -> reqwest::Response {
    create_http_client().get(url).send().await.unwrap()
}

pub async fn bind_loopback() -> TcpListener {
    TcpListener::bind("127.0.0.1:0").await.unwrap()
}

/// Returns a client that ignores the environment's proxy settings.
fn create_http_client() -> reqwest::Client {
    reqwest::Client::builder().no_proxy().build().unwrap()
}
