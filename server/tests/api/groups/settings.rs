use axum::http::StatusCode;
use serde_json::{Value, json};
use turas_server::error::ErrorCode;
use turas_server::schemas::groups::{Group, Groups};
use uuid::Uuid;

use super::support::{TestGroup, create_group_body, create_town};
use crate::support::{TestApp, TestUser, assert_error, assert_invalid_value};

fn create_past_dates() -> Value {
    json!({ "starts_on": "2026-05-01", "ends_on": "2026-05-31" })
}

async fn register_user_with_10_groups(app: &TestApp) -> TestUser {
    let user = app.register_user().await;
    for _ in 0..10 {
        user.create_group(json!({})).await;
    }
    user
}

#[tokio::test]
async fn a_new_group_has_its_creator_and_the_streets_of_its_area() {
    let app = TestApp::with_town().await;

    let response = app
        .register_user()
        .await
        .post_group(json!({ "name": " Lent  2027 " }))
        .await;

    response.assert_json_contains(&json!({
        "name": "Lent 2027",
        "member_count": 1,
        "is_organiser": true,
        "organiser_names": ["Lagan Pilgrim"],
        "public_page": null,
        "street_count": 3,
        "length_m": 1_800,
        "completed_length_m": 0,
    }));
}

#[tokio::test]
async fn a_repeated_creation_returns_the_same_group() {
    let app = TestApp::with_town().await;
    let (user, id) = (app.register_user().await, Uuid::new_v4());
    let group = user.create_group(json!({ "id": id })).await;

    assert_eq!(user.create_group(json!({ "id": id })).await, group);
}

#[tokio::test]
async fn the_id_of_another_group_is_refused() {
    let test = TestGroup::new().await;

    let response = test
        .app
        .register_user()
        .await
        .post_group(json!({ "id": test.group.id }))
        .await;

    assert_invalid_value(&response, "id");
}

#[tokio::test]
async fn an_invalid_value_is_refused_on_creation_and_on_update() {
    let test = TestGroup::new().await;

    for (field, value) in [
        ("name", "A"),
        ("name", &"a".repeat(61)),
        ("name", "a\0b"),
        ("boundary_polyline", "?"),
        ("starts_on", "0001-01-01"),
        ("ends_on", "2026-05-31"),
        ("ends_on", "+262142-12-31"),
    ] {
        assert_invalid_value(
            &test.member.post_group(json!({ field: value })).await,
            field,
        );
        assert_invalid_value(&test.patch_group(json!({ field: value })).await, field);
    }
}

#[tokio::test]
async fn an_update_keeps_the_absent_fields() {
    let test = TestGroup::new().await;
    let mut expected_group = test.organiser.get_group(&test.group).await;
    expected_group.name = "Advent".into();

    let response = test.patch_group(json!({ "name": "Advent" })).await;

    assert_eq!(response.json::<Group>(), expected_group);
}

#[tokio::test]
async fn an_eleventh_current_group_is_refused() {
    let test = TestGroup::new().await;
    let user = register_user_with_10_groups(&test.app).await;
    let ended_group = user.create_group(create_past_dates()).await;
    let restart = user.patch(&format!("/groups/{}", ended_group.id));

    for response in [
        user.post_group(json!({})).await,
        user.post_join_code(&test.group.join_code).await,
        restart.json(&json!({ "ends_on": null })).await,
    ] {
        assert_error(
            &response,
            StatusCode::UNPROCESSABLE_ENTITY,
            ErrorCode::TooManyGroups,
        );
    }
}

#[tokio::test]
async fn the_list_has_ended_groups_last() {
    let test = TestGroup::new().await;
    let newer_group = test.member.create_group(json!({})).await;
    let ended_group = test.member.create_group(create_past_dates()).await;

    let Groups { groups } = test.member.get("/groups").await.json();

    let ids = Vec::from_iter(groups.iter().map(|group| group.id));
    assert_eq!(ids, [newer_group.id, test.group.id, ended_group.id]);
}

async fn create_group_through_proxy(app: &TestApp) -> Group {
    let request = app
        .register_user()
        .await
        .post("/groups")
        .json(&create_group_body(json!({})));
    request
        .add_header("host", "turas.example.org")
        .add_header("x-forwarded-proto", "https")
        .await
        .json()
}

#[tokio::test]
async fn the_invitation_url_has_the_address_of_the_request() {
    let group = create_group_through_proxy(&TestApp::with_town().await).await;

    assert_eq!(
        group.invitation_url,
        format!("https://turas.example.org/join/{}", group.join_code)
    );
}

#[tokio::test]
async fn public_url_overrides_the_address_of_the_request() {
    let app = TestApp::with_variables(&[("PUBLIC_URL", "https://example.org/turas/")]).await;
    app.import_streets(create_town()).await;

    let group = create_group_through_proxy(&app).await;

    assert_eq!(
        group.invitation_url,
        format!("https://example.org/turas/join/{}", group.join_code)
    );
}
