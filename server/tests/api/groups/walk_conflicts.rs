//! Edits of `group_ids` from stale phones, wrong clocks and retries.

use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta};
use serde_json::{Value, json};
use turas_server::schemas::walk::Walk;
use uuid::Uuid;

use super::support::TestGroup;

async fn edit_groups(test: &TestGroup, walk: &Walk, mut edit: Value) -> Walk {
    edit["field_updated_at"] = json!({});
    test.member.edit_walk(walk.local_id, edit).await
}

async fn upload_withdrawn_walk(test: &TestGroup) -> Walk {
    let walk = test.member.upload_walk(test.create_walk()).await;
    edit_groups(
        test,
        &walk,
        json!({ "group_ids": [], "group_withdrawal_id": Uuid::max() }),
    )
    .await
}

#[tokio::test]
async fn an_edit_without_group_ids_keeps_them() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    test.member
        .edit_walk(
            walk.local_id,
            json!({ "note": "Rain", "updated_at": test.app.now() }),
        )
        .await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn switching_off_applies_even_with_a_stale_update() {
    let test = TestGroup::new().await;
    let walk = test.create_walk();
    test.member.upload_walk(walk.clone()).await;

    let response = test
        .member
        .put_walk(walk.group_ids(&[]).updated_at(DateTime::UNIX_EPOCH))
        .await;

    response.assert_status(StatusCode::CONFLICT);
    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_retry_from_a_fast_clock_does_not_switch_the_walk_on_again() {
    let test = TestGroup::new().await;
    let upload = test
        .create_walk()
        .updated_at(test.app.now() + TimeDelta::days(1));
    let walk = test.member.upload_walk(upload.clone()).await;
    edit_groups(&test, &walk, json!({ "group_ids": [] })).await;

    test.member.upload_walk(upload).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_phone_that_missed_the_withdrawal_cannot_switch_the_walk_on() {
    let test = TestGroup::new().await;
    let walk = upload_withdrawn_walk(&test).await;
    let edit = json!({
        "group_ids": [test.group.id],
        "known_group_withdrawal_ids": [],
        "updated_at": test.app.now(),
    });

    edit_groups(&test, &walk, edit).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_phone_that_saw_the_withdrawal_can_switch_the_walk_on() {
    let test = TestGroup::new().await;
    let walk = upload_withdrawn_walk(&test).await;
    let edit = json!({ "group_ids": [test.group.id], "known_group_withdrawal_ids": [Uuid::max()] });

    edit_groups(&test, &walk, edit).await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn a_removed_members_edit_keeps_the_group() {
    let test = TestGroup::new().await;
    let walk = test.create_walk();
    test.member.upload_walk(walk.clone()).await;
    test.remove_member().await;

    test.member
        .upload_walk(walk.updated_at(test.app.now()))
        .await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn a_removed_member_can_switch_a_walk_off() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;
    test.remove_member().await;

    edit_groups(&test, &walk, json!({ "group_ids": [] })).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}
