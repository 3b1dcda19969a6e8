use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;
use turas_server::error::ErrorCode;

use super::support::TestGroup;
use crate::support::assert_error;

async fn mark_mill_road_on(test: &TestGroup, date: &str) {
    let path = test
        .format_street_path("Mill Road", "manual-completion")
        .await;
    test.member
        .put(&path)
        .json(&json!({ "completed_on": date }))
        .expect_success()
        .await;
}

#[tokio::test]
async fn a_mark_completes_the_whole_street_without_points() {
    let test = TestGroup::new().await;

    test.mark_street(&test.member, "Mill Road").await;

    assert_eq!(test.get_street("Mill Road").await.completed_length_m, 450);
    assert_eq!(test.member.get_profile().await.total_points, 0);
}

#[tokio::test]
async fn one_undo_removes_a_repeated_mark() {
    let test = TestGroup::new().await;
    test.mark_street(&test.member, "Mill Road").await;
    mark_mill_road_on(&test, "2026-06-10").await;
    let path = test.mark_street(&test.member, "Mill Road").await;

    test.member.delete(&path).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_member_cannot_undo_the_mark_of_another() {
    let test = TestGroup::new().await;
    let path = test.mark_street(&test.organiser, "Mill Road").await;

    let response = test.member.delete(&path).await;

    assert_error(
        &response,
        StatusCode::FORBIDDEN,
        ErrorCode::OrganiserRequired,
    );
    assert_eq!(test.get_completed_length_m().await, 450);
}

#[tokio::test]
async fn an_organiser_can_undo_any_mark() {
    let test = TestGroup::new().await;
    let path = test.mark_street(&test.member, "Mill Road").await;

    test.organiser.delete(&path).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn own_only_keeps_the_marks_of_other_members() {
    let test = TestGroup::new().await;
    test.mark_street(&test.member, "Mill Road").await;
    let path = test.mark_street(&test.organiser, "Mill Road").await;

    test.organiser
        .delete(&format!("{path}?own_only=true"))
        .await;

    let progress = test.organiser.get_progress(&test.group).await;
    assert_eq!(
        [progress.marked_streets.0, progress.own_marked_streets.0],
        ["4", "0"]
    );
}

#[tokio::test]
async fn a_member_sees_only_their_own_marks() {
    let test = TestGroup::new().await;
    test.mark_street(&test.member, "Chapel Lane").await;
    test.mark_street(&test.organiser, "Mill Road").await;

    let progress = test.member.get_progress(&test.group).await;

    assert_eq!(
        [progress.marked_streets.0, progress.own_marked_streets.0],
        ["1", "1"]
    );
}

#[tokio::test]
async fn an_offline_mark_counts_when_it_syncs_after_the_end() {
    let test = TestGroup::new().await;
    test.app.advance_time(TimeDelta::days(20));

    mark_mill_road_on(&test, "2026-06-30").await;

    assert_eq!(test.get_completed_length_m().await, 450);
}

#[tokio::test]
async fn a_mark_after_the_end_does_not_count() {
    let test = TestGroup::new().await;
    test.app.advance_time(TimeDelta::days(20));

    test.mark_street(&test.member, "Mill Road").await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_mark_with_a_future_date_counts_today() {
    let test = TestGroup::new().await;

    mark_mill_road_on(&test, "2030-01-01").await;

    assert_eq!(test.get_completed_length_m().await, 450);
}

#[tokio::test]
async fn a_street_outside_the_area_is_not_found() {
    let test = TestGroup::new().await;

    for suffix in ["manual-completion", "claim", "exclusion"] {
        let response = test
            .organiser
            .put(&test.format_path(&format!("/streets/99/{suffix}")))
            .await;

        assert_error(&response, StatusCode::NOT_FOUND, ErrorCode::StreetNotFound);
    }
}

#[tokio::test]
async fn a_batch_ignores_repeats_and_streets_outside_the_area() {
    let test = TestGroup::new().await;
    let body = json!({ "street_ids": [1, 2, 3, 3, 99] });

    test.member
        .post(&test.format_path("/manual-completions"))
        .json(&body)
        .await;

    assert_eq!(test.get_completed_length_m().await, 1_800);
}
