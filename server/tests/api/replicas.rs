//! Two server binaries share one database.

use axum::http::{Method, StatusCode};
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{ServerProcess, TestApp, TestDatabase, wait_until};

#[tokio::test]
async fn two_replicas_migrate_an_empty_database_concurrently() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let database = TestDatabase::create().await;
    let url = database.url();
    let variables = [("DATABASE_URL", url.as_str())];

    let replicas = join_all((0..2).map(|_| ServerProcess::with_variables(&app, &variables))).await;

    for replica in replicas {
        let body = json!({ "email": user.email });
        let request = replica
            .request(&user, Method::POST, "/auth/password-reset")
            .json(&body);
        assert_eq!(
            request.send().await.unwrap().status(),
            StatusCode::NO_CONTENT
        );
    }
}

#[tokio::test]
async fn two_replicas_run_each_job_once() {
    const MAIL_COUNT: usize = 12;
    let app = TestApp::with_system_time().await;
    let replicas = join_all((0..2).map(|_| ServerProcess::start(&app))).await;
    let count_maintenance_runs = || {
        let log: String = replicas.iter().map(ServerProcess::log).collect();
        log.matches("run_maintenance").count() as i64
    };

    for _ in 0..MAIL_COUNT {
        app.register_user().await.delete("/me").await;
    }
    wait_until("all jobs have finished", async || {
        count_maintenance_runs() > 0 && app.count_rows("outbox_jobs").await == 0
    })
    .await;

    assert_eq!(app.mail_server.mails().len(), MAIL_COUNT);
    // There are two scheduled runs if the hour changes during the test.
    assert!(count_maintenance_runs() <= app.count_rows("scheduled_runs").await);
}
