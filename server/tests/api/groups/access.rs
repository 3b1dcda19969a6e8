//! Calls every route of a group in each role.

use std::collections::BTreeSet;

use serde_json::json;

use super::support::TestGroup;
use crate::support::{Operation, TestUser, list_operations};

/// The method, the path after `/groups/{id}`, and the status for a member and for an organiser.
const ROUTES: [(&str, &str, u16, u16); 21] = [
    ("GET", "", 200, 200),
    ("PATCH", "", 403, 200),
    ("DELETE", "", 403, 204),
    ("GET", "/geometry", 200, 200),
    ("GET", "/progress", 200, 200),
    ("GET", "/streets", 200, 200),
    ("PUT", "/streets/{street_id}/claim", 200, 200),
    ("DELETE", "/streets/{street_id}/claim", 204, 204),
    ("PUT", "/streets/{street_id}/manual-completion", 204, 204),
    ("DELETE", "/streets/{street_id}/manual-completion", 204, 204),
    ("POST", "/manual-completions", 204, 204),
    ("PUT", "/streets/{street_id}/exclusion", 403, 204),
    ("DELETE", "/streets/{street_id}/exclusion", 403, 204),
    ("GET", "/members", 403, 200),
    ("PATCH", "/members/{member_id}", 403, 204),
    ("DELETE", "/members/{member_id}", 403, 204),
    ("DELETE", "/membership", 204, 204),
    ("POST", "/join-code", 403, 200),
    ("PUT", "/public-page", 403, 200),
    ("DELETE", "/public-page", 403, 204),
    ("POST", "/report", 204, 204),
];

fn get_path_suffix(operation: &Operation) -> Option<&str> {
    operation.path.strip_prefix("/groups/{id}")
}

#[test]
fn the_table_has_every_route_of_a_group() {
    let operations = list_operations();

    let routes: BTreeSet<_> = operations
        .iter()
        .filter_map(|operation| Some((operation.method.as_str(), get_path_suffix(operation)?)))
        .collect();

    assert_eq!(
        routes,
        ROUTES.map(|(method, suffix, ..)| (method, suffix)).into()
    );
}

/// Returns the status of `operation` for each of `users` in turn.
async fn collect_statuses(
    test: &TestGroup,
    operation: &Operation,
    users: [&TestUser; 4],
) -> Vec<u16> {
    let mut input = operation.input.clone();
    input["path"] = json!({
        "id": test.group.id,
        "street_id": test.get_street("Main Street").await.street_id,
        "member_id": test.organiser.list_members(&test.group).await[1].member_id,
    });
    let mut statuses = Vec::new();
    for user in users {
        test.app.execute_sql("DELETE FROM street_claims").await;
        let request = operation.create_request(&test.app, &input);
        statuses.push(
            request
                .authorization_bearer(&user.token)
                .await
                .status_code()
                .as_u16(),
        );
    }
    statuses
}

#[tokio::test]
async fn each_route_answers_a_stranger_a_removed_member_a_member_and_an_organiser() {
    let mut test = TestGroup::new().await;
    let stranger = test.app.register_user().await;
    stranger.create_group(json!({})).await;
    let removed_member = test.app.register_user().await;
    let operations = list_operations();

    for (method, suffix, member_status, organiser_status) in ROUTES {
        test.app
            .execute_sql(&format!(
                "DELETE FROM groups WHERE id = '{}'",
                test.group.id
            ))
            .await;
        test.group = test.organiser.create_group(json!({})).await;
        removed_member.join_group(&test.group).await;
        test.remove_member().await;
        test.member.join_group(&test.group).await;
        let operation = operations.iter().find(|operation| {
            operation.method == method && get_path_suffix(operation) == Some(suffix)
        });
        let users = [&stranger, &removed_member, &test.member, &test.organiser];

        let statuses = collect_statuses(&test, operation.unwrap(), users).await;

        assert_eq!(
            statuses,
            [404, 404, member_status, organiser_status],
            "{method} {suffix}"
        );
    }
}

#[tokio::test]
async fn an_organiser_has_no_power_over_a_member_of_another_group() {
    let test = TestGroup::new().await;
    let member_id = test.organiser.list_members(&test.group).await[1].member_id;
    let stranger = test.app.register_user().await;
    let other_group = stranger.create_group(json!({})).await;
    let path = format!("/groups/{}/members/{member_id}", other_group.id);

    stranger
        .patch(&path)
        .json(&json!({ "is_organiser": true }))
        .await;
    stranger.delete(&path).await;

    assert!(!test.member.get_group(&test.group).await.is_organiser);
}

#[tokio::test]
async fn a_removed_member_finds_the_group_in_no_list() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    test.remove_member().await;

    for path in ["/groups", &format!("/walks/{}/groups", walk.local_id)] {
        test.member
            .get(path)
            .await
            .assert_json(&json!({ "groups": [] }));
    }
}
