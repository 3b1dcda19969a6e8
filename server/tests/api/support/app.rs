use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use axum::http::StatusCode;
use axum_test::{TestResponse, TestServer};
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::{ConnectionTrait, DatabaseConnection, DbBackend, Statement, TryGetable};
use serde_json::{Value, json};
use turas_server::clients::database::migrate_database;
use turas_server::config::Config;
use turas_server::jobs::run_job;
use turas_server::routes::create_app;
use turas_server::services::outbox::dispatch_due_jobs;
use turas_server::state::AppState;
use uuid::Uuid;

use super::bind_loopback;
use super::database::TestDatabase;
use super::mail_server::MailServer;
use super::storage_server::StorageServer;
use super::user::{PASSWORD, TestUser};

/// A Wednesday. The clock of a `TestApp` stays here until the test changes it.
pub const START_TIME: DateTime<Utc> = NaiveDate::from_ymd_opt(2026, 6, 17)
    .unwrap()
    .and_hms_opt(18, 0, 0)
    .unwrap()
    .and_utc();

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
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_variables(&[]).await
    }

    pub async fn with_variables(overrides: &[(&'static str, &str)]) -> Self {
        let database = TestDatabase::create().await;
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
        migrate_database(&state.database).await.unwrap();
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
        }
    }

    pub fn database(&self) -> &DatabaseConnection {
        &self.state.database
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

    /// Registers a user named "Lagan Pilgrim" with a unique email.
    pub async fn register_user(&self) -> TestUser {
        let response = self
            .post_registration(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        response.assert_status(StatusCode::CREATED);
        TestUser::new(self, &response)
    }

    pub fn create_registration(email: &str) -> Value {
        json!({
            "email": email,
            "password": PASSWORD,
            "display_name": "Lagan Pilgrim",
            "accepted_terms": true,
        })
    }

    pub async fn post_registration(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/register")
            .json(&Self::create_registration(email))
            .await
    }

    pub async fn request_password_reset(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/password-reset")
            .json(&json!({ "email": email }))
            .await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password });
        self.server.post("/auth/login").json(&body).await
    }

    /// Signs `user` in again, as a second phone would.
    pub async fn create_session(&self, user: &TestUser) -> TestUser {
        TestUser::new(self, &self.log_in(&user.email, PASSWORD).await)
    }

    /// Makes one attempt at each job that is due.
    pub async fn run_due_jobs(&self) {
        for job_id in dispatch_due_jobs(self.database(), self.now())
            .await
            .unwrap()
        {
            run_job(&self.state, job_id).await.unwrap();
        }
    }

    /// Advances the clock from retry to retry until no job is left.
    pub async fn drain_jobs(&self) {
        let sql = "SELECT run_at FROM outbox_jobs ORDER BY run_at LIMIT 1";
        while let Some(run_at) = self.query_column(sql).await.pop() {
            // The clock has whole milliseconds, and a trigger writes microseconds.
            self.set_time(self.now().max(run_at) + TimeDelta::milliseconds(1));
            self.run_due_jobs().await;
        }
    }

    /// Requests an export, runs its job, and returns the download URL.
    pub async fn create_export(&self, user: &TestUser) -> String {
        user.post("/me/export")
            .await
            .assert_status(StatusCode::ACCEPTED);
        self.run_due_jobs().await;
        user.get_data_export().await.download_url.unwrap()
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
