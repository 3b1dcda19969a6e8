//! The current date is 17 June 2026, and a `TestGroup` runs from 1 to 30 June.

use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::{ConnectionTrait, TransactionTrait};
use serde_json::json;
use turas_server::error::ErrorCode;
use turas_server::schemas::groups::Group;

use super::support::TestGroup;
use crate::support::{TestApp, assert_error, wait_until};

async fn upload_walk_at(test: &TestGroup, started_at: &str) {
    let walk = test.create_walk().started_at(started_at.parse().unwrap());
    test.member.upload_walk(walk).await;
}

#[tokio::test]
async fn a_walk_outside_the_dates_does_not_count() {
    let test = TestGroup::new().await;
    test.app.advance_time(TimeDelta::days(20));

    upload_walk_at(&test, "2026-05-31T23:50:00+01:00").await;
    upload_walk_at(&test, "2026-07-01T00:10:00+01:00").await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_walk_of_the_last_day_counts_when_it_syncs_after_the_end() {
    let test = TestGroup::new().await;
    test.app.advance_time(TimeDelta::days(20));

    upload_walk_at(&test, "2026-06-30T23:50:00+01:00").await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn widening_the_dates_counts_earlier_walks() {
    let test = TestGroup::new().await;
    upload_walk_at(&test, "2026-05-20T12:00:00Z").await;

    test.patch_group(json!({ "starts_on": "2026-05-20" })).await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

/// Commits `sql` while a widening to 20 May has counted its walks and waits for the lock.
async fn count_walks_after_concurrent_change(test: &TestGroup, sql: &str) -> Vec<i32> {
    let transaction = test.app.database().begin().await.unwrap();
    transaction.execute_unprepared(sql).await.unwrap();
    let commit_change = async {
        let sql = "SELECT pid FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = 'advisory'";
        wait_until("the widening is blocked", async || {
            !test.app.query_column::<i32>(sql).await.is_empty()
        })
        .await;
        transaction.commit().await.unwrap();
    };
    let widen_dates = test.patch_group(json!({ "starts_on": "2026-05-20" }));
    tokio::join!(widen_dates, commit_change)
        .0
        .assert_status_ok();
    test.app
        .query_column("SELECT DISTINCT walk_count FROM group_section_counts")
        .await
}

#[tokio::test]
async fn widening_the_dates_omits_a_walk_that_is_withdrawn_meanwhile() {
    let test = TestGroup::new().await;
    upload_walk_at(&test, "2026-05-20T12:00:00Z").await;

    let counts = count_walks_after_concurrent_change(&test, "DELETE FROM group_walks").await;

    assert!(counts.is_empty());
}

#[tokio::test]
async fn widening_the_dates_counts_a_walk_that_enters_them_meanwhile() {
    let test = TestGroup::new().await;
    upload_walk_at(&test, "2026-05-19T12:00:00Z").await;
    upload_walk_at(&test, "2026-05-20T12:00:00Z").await;

    let sql = "UPDATE group_walks SET walked_on = '2026-05-20'";
    let counts = count_walks_after_concurrent_change(&test, sql).await;

    assert_eq!(counts, [2]);
}

#[tokio::test]
async fn a_restart_from_today_clears_walks_marks_and_claims() {
    let test = TestGroup::new().await;
    test.claim_street(&test.organiser, "Main Street").await;
    test.member.upload_walk(test.create_walk()).await;
    test.mark_street(&test.member, "Mill Road").await;
    test.app.advance_time(TimeDelta::days(1));

    let group: Group = test
        .patch_group(json!({ "starts_on": "2026-06-18", "ends_on": null }))
        .await
        .json();

    assert_eq!(
        (group.ends_on, group.completed_length_m, group.own_claims),
        (None, 0, vec![])
    );
}

#[tokio::test]
async fn the_dates_cannot_be_narrowed_to_past_days_even_after_the_second_member_left() {
    let test = TestGroup::new().await;
    test.member.leave_group(&test.group, false).await;

    for update in [
        json!({ "starts_on": "2026-06-16" }),
        json!({ "ends_on": "2026-06-16" }),
    ] {
        assert_error(
            &test.patch_group(update).await,
            StatusCode::UNPROCESSABLE_ENTITY,
            ErrorCode::DatesNarrowed,
        );
    }
}

#[tokio::test]
async fn the_end_can_be_brought_forward_to_today() {
    let test = TestGroup::new().await;

    test.patch_group(json!({ "ends_on": "2026-06-17" }))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn a_group_of_one_can_narrow_its_dates() {
    let app = TestApp::with_town().await;
    let user = app.register_user().await;
    let group = user.create_group(json!({})).await;
    let update = json!({ "starts_on": "2026-06-10", "ends_on": "2026-06-10" });

    user.patch(&format!("/groups/{}", group.id))
        .json(&update)
        .await
        .assert_status_ok();
}
