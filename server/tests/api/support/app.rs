use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use axum_test::TestServer;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::{ConnectionTrait, DatabaseConnection, DbBackend, Statement, TryGetable};
use tokio::sync::{Semaphore, SemaphorePermit};
use turas_server::config::Config;
use turas_server::routes::create_app;
use turas_server::state::AppState;
use url::Url;
use uuid::Uuid;

use super::bind_loopback;
use super::database::TestDatabase;
use super::mail_server::MailServer;
use super::storage_server::StorageServer;

/// A Wednesday. The clock of a `TestApp` stays here until the test changes it.
pub const START_TIME: DateTime<Utc> = NaiveDate::from_ymd_opt(2026, 6, 17)
    .unwrap()
    .and_hms_opt(18, 0, 0)
    .unwrap()
    .and_utc();

/// A test opens up to 15 connections, and PostgreSQL's `max_connections` is 100 by default.
const MAX_CONCURRENT_APPS: usize = 4;
static APP_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_APPS);

/// The API on a loopback port. It has no job workers: tests call `run_due_jobs`.
pub struct TestApp {
    /// Sends requests without a token.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub mail_server: MailServer,
    pub storage_server: StorageServer,
    /// The environment variables from which the configuration was read.
    pub variables: HashMap<String, String>,
    time: Arc<Mutex<DateTime<Utc>>>,
    _database: TestDatabase,
    /// Declared last, so that it is released after the database is dropped.
    _permit: SemaphorePermit<'static>,
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_variables(&[]).await
    }

    /// Starts the clock at the system time, which a `ServerProcess` on the same database uses.
    pub async fn with_system_time() -> Self {
        let app = Self::new().await;
        app.set_time(Utc::now());
        app
    }

    pub async fn with_variables(overrides: &[(&'static str, &str)]) -> Self {
        let permit = APP_PERMITS.acquire().await.unwrap();
        let database = TestDatabase::create_migrated().await;
        let mail_server = MailServer::start().await;
        let storage_server = StorageServer::start().await;
        let variables: HashMap<String, String> = [
            ("DATABASE_URL", database.url().to_string()),
            ("DATABASE_POOL_SIZE", "5".into()),
            ("LISTEN_ADDRESS", "127.0.0.1:0".into()),
            ("JWT_SECRET", Uuid::new_v4().to_string()),
            ("SMTP_URL", format!("smtp://{}", mail_server.proxy.address)),
            ("MAIL_FROM", "Turas <turas@example.com>".into()),
            ("OPERATOR_NAME", "Example Operator".into()),
            ("OPERATOR_EMAIL", "operator@example.com".into()),
        ]
        .into_iter()
        .chain(storage_server.variables())
        .chain(overrides.iter().map(|&(name, value)| (name, value.into())))
        .map(|(name, value)| (name.into(), value))
        .collect();

        let time = Arc::new(Mutex::new(START_TIME));
        let clock = Arc::new({
            let time = time.clone();
            move || *time.lock().unwrap()
        });
        let config = Config::from_variables(variables.clone()).unwrap();
        let state = AppState::new(config, clock).await.unwrap();
        let server = TestServer::builder()
            .http_transport_with_tcp_listener(bind_loopback().await.into_std().unwrap())
            .build(create_app(state.clone()).into_make_service_with_connect_info::<SocketAddr>());
        Self {
            server: Arc::new(server),
            state,
            mail_server,
            storage_server,
            variables,
            time,
            _database: database,
            _permit: permit,
        }
    }

    pub fn database(&self) -> &DatabaseConnection {
        &self.state.database
    }

    pub fn get_database_address(&self) -> String {
        let url = &self.state.config.database.url;
        format!("{}:{}", url.host().unwrap(), url.port().unwrap_or(5432))
    }

    /// Returns the URL of this database through a proxy at `host` and `port`.
    pub fn create_database_url(&self, host: &str, port: u16) -> Url {
        let mut url = self.state.config.database.url.clone();
        url.set_host(Some(host)).unwrap();
        url.set_port(Some(port)).unwrap();
        url
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.state.now()
    }

    pub fn set_time(&self, time: DateTime<Utc>) {
        *self.time.lock().unwrap() = time;
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.set_time(self.now() + duration);
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.database().execute_unprepared(sql).await.unwrap();
    }

    /// Returns the first column of each row.
    pub async fn query_column<T: TryGetable>(&self, sql: &str) -> Vec<T> {
        let statement = Statement::from_string(DbBackend::Postgres, sql);
        let rows = self.database().query_all_raw(statement).await.unwrap();
        rows.iter()
            .map(|row| row.try_get_by_index(0).unwrap())
            .collect()
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        self.query_column(&format!("SELECT count(*) FROM {table}"))
            .await[0]
    }
}
