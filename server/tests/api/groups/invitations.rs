use axum::http::StatusCode;
use serde_json::json;
use turas_server::domain::groups::join_code::format_join_code;
use turas_server::error::ErrorCode;
use turas_server::schemas::groups::Group;

use super::support::TestGroup;
use crate::support::{TestUser, assert_error};

async fn assert_code_status(user: &TestUser, join_code: &str, status: StatusCode) {
    user.get(&format!("/group-invitations/{join_code}"))
        .await
        .assert_status(status);
    user.post_join_code(join_code).await.assert_status(status);
}

#[tokio::test]
async fn a_code_works_in_lower_case_with_spaces_and_a_hyphen() {
    let test = TestGroup::new().await;
    let typed_code = format!(
        " {} ",
        format_join_code(&test.group.join_code).to_lowercase()
    );

    let group: Group = test
        .app
        .register_user()
        .await
        .post_join_code(&typed_code)
        .await
        .json();

    assert_eq!(
        (group.id, group.member_count, group.is_organiser),
        (test.group.id, 3, false)
    );
}

#[tokio::test]
async fn joining_again_changes_nothing() {
    let test = TestGroup::new().await;
    let expected_group = test.organiser.get_group(&test.group).await;

    let group: Group = test
        .organiser
        .post_join_code(&test.group.join_code)
        .await
        .json();

    assert_eq!(group, expected_group);
}

#[tokio::test]
async fn joining_changes_no_profile_setting() {
    let test = TestGroup::new().await;
    let user = test.app.register_user().await;
    let expected_profile = user.get_profile().await;

    user.join_with_past_walks(&test.group).await;

    assert_eq!(user.get_profile().await, expected_profile);
}

#[tokio::test]
async fn the_invitation_shows_the_group_without_joining_it() {
    let test = TestGroup::new().await;
    test.mark_street(&test.member, "Chapel Lane").await;
    let user = test.app.register_user().await;

    let response = user
        .get(&format!("/group-invitations/{}", test.group.join_code))
        .await;

    response.assert_json_contains(&json!({
        "name": "June in Kilbride",
        "member_count": 2,
        "joined_group_id": null,
        "completed_sections": "f1000",
    }));
}

#[tokio::test]
async fn a_replaced_code_no_longer_works() {
    let test = TestGroup::new().await;

    test.organiser.post(&test.format_path("/join-code")).await;

    assert_code_status(
        &test.app.register_user().await,
        &test.group.join_code,
        StatusCode::NOT_FOUND,
    )
    .await;
}

#[tokio::test]
async fn a_removed_member_cannot_use_the_same_code() {
    let test = TestGroup::new().await;

    test.remove_member().await;

    assert_code_status(&test.member, &test.group.join_code, StatusCode::NOT_FOUND).await;
}

#[tokio::test]
async fn a_removed_member_can_use_a_new_code() {
    let test = TestGroup::new().await;
    test.remove_member().await;

    let group: Group = test
        .organiser
        .post(&test.format_path("/join-code"))
        .await
        .json();

    assert_code_status(&test.member, &group.join_code, StatusCode::OK).await;
}

#[tokio::test]
async fn even_the_right_code_is_refused_after_40_guesses() {
    let test = TestGroup::new().await;
    let user = test.app.register_user().await;

    for _ in 0..20 {
        assert_code_status(&user, "22222222", StatusCode::NOT_FOUND).await;
    }

    assert_code_status(&user, &test.group.join_code, StatusCode::TOO_MANY_REQUESTS).await;
}

#[tokio::test]
async fn a_group_takes_1000_members() {
    let test = TestGroup::new().await;
    let sql = "WITH new_users AS (
            INSERT INTO users (id, email, password_hash, display_name)
            SELECT gen_random_uuid(), index || '@example.com', '', 'Walker'
            FROM generate_series(1, 997) AS index RETURNING id
        )
        INSERT INTO group_members (group_id, user_id, is_organiser, joined_at)
        SELECT groups.id, new_users.id, false, now() FROM groups, new_users";
    test.app.execute_sql(sql).await;
    test.add_member().await;

    let response = test
        .app
        .register_user()
        .await
        .post_join_code(&test.group.join_code)
        .await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        ErrorCode::GroupFull,
    );
}
