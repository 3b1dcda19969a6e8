use axum::http::StatusCode;
use serde_json::json;
use turas_server::error::ErrorCode;

use super::support::TestGroup;
use crate::support::{assert_error, assert_invalid_value};

/// The member has walked 900 m, marked 450 m and claimed the remaining street.
async fn create_group_with_contributions() -> TestGroup {
    let test = TestGroup::new().await;
    test.member.upload_walk(test.create_walk()).await;
    test.mark_street(&test.member, "Mill Road").await;
    test.claim_street(&test.member, "Chapel Lane").await;
    test
}

async fn format_organiser_path(test: &TestGroup) -> String {
    let members = test.organiser.list_members(&test.group).await;
    test.format_path(&format!("/members/{}", members[0].member_id))
}

#[tokio::test]
async fn leaving_keeps_the_streets_and_releases_the_claims() {
    let test = create_group_with_contributions().await;

    test.member.leave_group(&test.group, false).await;

    let progress = test.organiser.get_progress(&test.group).await;
    assert_eq!(progress.group.completed_length_m, 1_350);
    assert_eq!(progress.claimed_streets.0, "0");
}

#[tokio::test]
async fn leaving_can_withdraw_walks_and_marks() {
    let test = create_group_with_contributions().await;

    test.member.leave_group(&test.group, true).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_withdrawal_reaches_the_members_phones() {
    let test = create_group_with_contributions().await;
    let cursor = test.member.list_walk_changes("").await.next_cursor;

    test.member.leave_group(&test.group, true).await;

    assert!(
        test.member.list_walk_changes(&cursor).await.walks[0]
            .group_ids
            .is_empty()
    );
}

#[tokio::test]
async fn removing_a_member_changes_only_the_member_count() {
    let test = create_group_with_contributions().await;
    let mut expected_progress = test.organiser.get_progress(&test.group).await;
    expected_progress.group.member_count = 1;

    test.remove_member().await;

    assert_eq!(
        test.organiser.get_progress(&test.group).await,
        expected_progress
    );
}

#[tokio::test]
async fn deleting_the_account_withdraws_walks_and_marks_even_after_a_removal() {
    let test = create_group_with_contributions().await;
    test.remove_member().await;

    test.member.delete("/me").expect_success().await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn an_organiser_can_promote_a_member() {
    let test = TestGroup::new().await;
    let path = test.format_member_path().await;

    test.organiser
        .patch(&path)
        .json(&json!({ "is_organiser": true }))
        .await;

    assert!(test.member.get_group(&test.group).await.is_organiser);
}

#[tokio::test]
async fn the_last_organiser_cannot_be_demoted() {
    let test = TestGroup::new().await;
    let path = format_organiser_path(&test).await;

    let response = test
        .organiser
        .patch(&path)
        .json(&json!({ "is_organiser": false }))
        .await;

    assert_error(&response, StatusCode::CONFLICT, ErrorCode::LastOrganiser);
}

#[tokio::test]
async fn an_organiser_cannot_remove_themselves() {
    let test = TestGroup::new().await;

    let response = test
        .organiser
        .delete(&format_organiser_path(&test).await)
        .await;

    assert_invalid_value(&response, "member_id");
}

#[tokio::test]
async fn the_earliest_member_is_promoted_when_the_last_organiser_leaves() {
    let test = TestGroup::new().await;
    let later_member = test.add_member().await;

    test.organiser.leave_group(&test.group, false).await;

    assert!(test.member.get_group(&test.group).await.is_organiser);
    assert!(!later_member.get_group(&test.group).await.is_organiser);
}

#[tokio::test]
async fn a_group_is_deleted_with_its_last_member() {
    let test = create_group_with_contributions().await;
    test.organiser.leave_group(&test.group, false).await;

    test.member.delete("/me").expect_success().await;

    assert_eq!(test.app.count_rows("groups").await, 0);
}
