use chrono::TimeDelta;
use serde_json::json;
use turas_server::entities::walk::WalkSource;
use turas_server::schemas::groups::GroupInvitation;
use uuid::Uuid;

use super::support::{TestGroup, create_main_street_walk};
use crate::streets::support::create_walk_along;
use crate::support::{START_TIME, TestUser};

async fn register_walker(test: &TestGroup) -> TestUser {
    let user = test.app.register_user().await;
    user.upload_walk(create_main_street_walk()).await;
    user
}

#[tokio::test]
async fn past_walks_do_not_count_by_default() {
    let test = TestGroup::new().await;

    register_walker(&test).await.join_group(&test.group).await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn the_invitation_counts_the_past_walks() {
    let test = TestGroup::new().await;
    let path = format!("/group-invitations/{}", test.group.join_code);

    let invitation: GroupInvitation = register_walker(&test).await.get(&path).await.json();

    assert_eq!(invitation.past_walk_count, 1);
}

#[tokio::test]
async fn a_repeated_join_includes_a_past_walk_once() {
    let test = TestGroup::new().await;
    let user = register_walker(&test).await;
    let cursor = user.list_walk_changes("").await.next_cursor;

    user.join_with_past_walks(&test.group).await;
    let group = user.join_with_past_walks(&test.group).await;

    assert_eq!(group.completed_length_m, 900);
    assert_eq!(
        user.list_walk_changes(&cursor).await.walks[0].group_ids,
        [group.id]
    );
}

#[tokio::test]
async fn a_new_group_can_include_past_walks() {
    let test = TestGroup::new().await;

    let group = register_walker(&test)
        .await
        .create_group(json!({ "include_past_walks": true }))
        .await;

    assert_eq!(group.completed_length_m, 900);
}

#[tokio::test]
async fn imported_walks_and_those_outside_the_area_or_dates_are_not_included() {
    let test = TestGroup::new().await;
    for walk in [
        create_main_street_walk().source(WalkSource::Imported),
        create_main_street_walk().started_at(START_TIME - TimeDelta::days(30)),
        create_walk_along(&[(-200, 0), (-200, 600), (500, 600)]),
    ] {
        test.member.upload_walk(walk).await;
    }
    let cursor = test.member.list_walk_changes("").await.next_cursor;

    test.member.join_with_past_walks(&test.group).await;

    assert_eq!(test.member.list_walk_changes(&cursor).await.walks, []);
}

#[tokio::test]
async fn a_walk_that_was_switched_off_before_its_upload_is_not_included() {
    let test = TestGroup::new().await;
    let mut upload = create_main_street_walk().group_ids(&[]).build();
    upload.group_withdrawal_id = Some(Uuid::new_v4());
    test.member.edit_walk(Uuid::new_v4(), json!(upload)).await;

    let group = test.member.join_with_past_walks(&test.group).await;

    assert_eq!(group.completed_length_m, 0);
}

#[tokio::test]
async fn a_walk_that_was_switched_off_for_another_group_is_not_included() {
    let test = TestGroup::new().await;
    let walk = test.create_walk();
    test.member.upload_walk(walk.clone()).await;
    test.member.upload_walk(walk.group_ids(&[])).await;

    let group = test
        .member
        .create_group(json!({ "include_past_walks": true }))
        .await;

    assert_eq!(group.completed_length_m, 0);
}
