//! The server binary loses its database connections.

use axum::http::{Method, StatusCode};
use futures_util::StreamExt;

use crate::support::{
    ServerProcess, TcpProxy, TestApp, TestUser, WalkBuilder, block_uploads,
    wait_for_blocked_upload, wait_until,
};

async fn start_behind_database_proxy(app: &TestApp) -> (ServerProcess, TcpProxy) {
    let proxy = TcpProxy::start(app.get_database_address()).await;
    let url = app.create_database_url("127.0.0.1", proxy.address.port());
    (
        ServerProcess::with_variables(app, &[("DATABASE_URL", url.as_str())]).await,
        proxy,
    )
}

async fn retry_upload(server: &ServerProcess, user: &TestUser, walk: &WalkBuilder) {
    wait_until("the upload succeeds", async || {
        server
            .put_walk(user, walk.clone())
            .await
            .unwrap()
            .status()
            .is_success()
    })
    .await;
}

#[tokio::test]
async fn an_upload_interrupted_by_a_database_restart_returns_503_and_can_be_retried() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let (server, proxy) = start_behind_database_proxy(&app).await;
    let walk = WalkBuilder::new();
    let lock = block_uploads(&app, &user).await;

    let (response, ()) = tokio::join!(server.put_walk(&user, walk.clone()), async {
        wait_for_blocked_upload(&app).await;
        proxy.begin_outage();
    });
    lock.rollback().await.unwrap();
    proxy.end_outage();
    retry_upload(&server, &user, &walk).await;

    assert_eq!(response.unwrap().status(), StatusCode::SERVICE_UNAVAILABLE);
    assert_eq!(user.get_profile().await.total_points, 25);
}

#[tokio::test]
async fn job_workers_recover_from_a_database_restart() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let (server, proxy) = start_behind_database_proxy(&app).await;
    server.wait_for_log("job succeeded").await;
    proxy.begin_outage();
    server.wait_for_log("cannot queue due jobs").await;
    app.request_password_reset(&user.email).await;

    proxy.end_outage();

    app.mail_server.wait_for_mail().await;
}

#[tokio::test]
async fn live_updates_recover_from_a_database_restart() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let (server, proxy) = start_behind_database_proxy(&app).await;
    server.wait_for_log("job succeeded").await;
    proxy.begin_outage();
    server.wait_for_log("the live event listener failed").await;
    proxy.end_outage();
    retry_upload(&server, &user, &WalkBuilder::new()).await;
    let mut socket = server.open_live_updates(&user).await;

    user.upload_walk(WalkBuilder::new()).await;

    wait_until("a refresh arrives", async || {
        let message = socket.next().await.unwrap().unwrap();
        message.to_text().unwrap().contains("refresh")
    })
    .await;
}

#[tokio::test]
async fn get_health_returns_503_while_the_database_is_down() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let (server, proxy) = start_behind_database_proxy(&app).await;
    proxy.begin_outage();

    let response = server
        .request(&user, Method::GET, "/health")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), StatusCode::SERVICE_UNAVAILABLE);
}
