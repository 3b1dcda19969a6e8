use serde_json::json;
use turas_server::schemas::community::LiveMessage;

use super::support::TestGroup;
use crate::community::live::collect_updates;
use crate::support::TestUser;

async fn is_notified(test: &TestGroup, viewer: &TestUser, action: impl IntoFuture) -> bool {
    let session = test.app.create_session(viewer).await;
    let updates = collect_updates(&test.app, &session, action).await;
    let group_ids = vec![test.group.id];
    updates.contains(&format!("{:?}", LiveMessage::GroupsChanged { group_ids }))
}

#[tokio::test]
async fn a_member_is_notified_of_a_completed_section() {
    let test = TestGroup::new().await;

    assert!(
        is_notified(
            &test,
            &test.member,
            test.organiser.upload_walk(test.create_walk())
        )
        .await
    );
}

#[tokio::test]
async fn a_member_is_not_notified_when_a_section_is_walked_again() {
    let test = TestGroup::new().await;
    test.organiser.upload_walk(test.create_walk()).await;

    assert!(
        !is_notified(
            &test,
            &test.member,
            test.organiser.upload_walk(test.create_walk())
        )
        .await
    );
}

#[tokio::test]
async fn a_user_is_notified_of_joining_on_another_phone() {
    let test = TestGroup::new().await;
    let user = test.app.register_user().await;

    assert!(is_notified(&test, &user, user.join_group(&test.group)).await);
}

#[tokio::test]
async fn a_removed_member_is_not_notified() {
    let test = TestGroup::new().await;
    test.remove_member().await;

    assert!(
        !is_notified(
            &test,
            &test.member,
            test.patch_group(json!({ "name": "Advent" }))
        )
        .await
    );
}
