use axum::http::Method;
use serde_json::json;

use crate::support::{PASSWORD, ServerProcess, TestApp, WalkBuilder};

#[tokio::test]
async fn the_log_contains_no_personal_data() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let server = ServerProcess::start(&app).await;
    let walk = WalkBuilder::new()
        .note("confidential")
        .markers(&["confidential"]);
    let credentials = json!({ "email": user.email, "password": PASSWORD });
    app.execute_sql("ALTER TABLE markers ADD CONSTRAINT injected_fault CHECK (false)")
        .await;

    server.put_walk(&user, walk.clone()).await.unwrap();
    for (method, path) in [
        (
            Method::GET,
            "/community/routes?bbox=-9.05,53.27,-9.04,53.28",
        ),
        (Method::POST, "/auth/login"),
        (Method::POST, "/auth/password-reset"),
    ] {
        server
            .request(&user, method, path)
            .json(&credentials)
            .send()
            .await
            .unwrap();
    }
    server.wait_for_log("send_password_reset_code").await;

    let log = server.log();
    assert!(
        log.contains("injected_fault") && log.contains("/auth/login"),
        "{log}"
    );
    let polyline = &walk.build().segments.unwrap()[0].polylines[0];
    for text in [
        &user.email,
        &user.token,
        polyline,
        PASSWORD,
        "confidential",
        "-9.05",
    ] {
        assert!(!log.contains(text), "found {text:?} in {log}");
    }
}
