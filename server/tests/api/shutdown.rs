//! The server binary is stopped during uploads.

use std::collections::HashSet;

use axum::http::StatusCode;
use chrono::TimeDelta;
use futures_util::StreamExt;
use futures_util::stream::FuturesUnordered;
use rand::rngs::StdRng;
use rand::seq::SliceRandom;
use rand::{RngExt, SeedableRng};
use turas_server::schemas::walk::Walk;

use crate::support::{
    START_TIME, ServerProcess, TestApp, WalkBuilder, block_uploads, wait_for_blocked_upload,
};

#[tokio::test]
async fn killing_the_server_during_uploads_loses_no_walk() {
    const WALK_COUNT: i32 = 24;
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let mut rng = StdRng::seed_from_u64(1);
    let mut pending_walks: Vec<_> = (1..=WALK_COUNT)
        .map(|index| START_TIME - TimeDelta::minutes(30) * index)
        .map(|started_at| {
            WalkBuilder::new()
                .started_at(started_at)
                .markers(&["School"])
        })
        .collect();
    pending_walks.shuffle(&mut rng);

    while !pending_walks.is_empty() {
        let server = ServerProcess::start(&app).await;
        let mut uploads: FuturesUnordered<_> = pending_walks
            .iter()
            .map(|walk| server.put_walk(&user, walk.clone()))
            .collect();
        let confirmed_ids: HashSet<_> = uploads
            .by_ref()
            .take(rng.random_range(3..8))
            .then(async |response| response.unwrap().json::<Walk>().await.unwrap().local_id)
            .collect()
            .await;
        server.send_sigkill().await;
        pending_walks.retain(|walk| !confirmed_ids.contains(&walk.local_id));
    }

    let walks = user.list_walk_changes("").await.walks;
    assert_eq!(walks.len(), WALK_COUNT as usize);
    assert!(
        walks
            .iter()
            .all(|walk| walk.segments.len() == 1 && walk.markers.len() == 1)
    );
    assert_eq!(user.get_profile().await.total_points, WALK_COUNT * 20 + 5);
}

#[tokio::test]
async fn sigterm_lets_a_running_upload_finish() {
    let app = TestApp::with_system_time().await;
    let user = app.register_user().await;
    let server = ServerProcess::start(&app).await;
    let lock = block_uploads(&app, &user).await;

    let (response, ()) = tokio::join!(server.put_walk(&user, WalkBuilder::new()), async {
        wait_for_blocked_upload(&app).await;
        server.send_sigterm().await;
        server.wait_for_log("shutting down").await;
        lock.rollback().await.unwrap();
    });

    assert_eq!(response.unwrap().status(), StatusCode::OK);
    assert!(server.wait_for_exit().await.success());
}
