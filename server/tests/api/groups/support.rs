use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use street_fixtures::{ExtractBuilder, create_line};
use turas_server::domain::geometry::encode_polyline;
use turas_server::schemas::groups::{
    Group, GroupMember, GroupMembers, GroupProgress, GroupStreet, GroupStreets, PublicPage,
};
use url::Url;

use crate::streets::support::create_walk_along;
use crate::support::{TestApp, TestUser, WalkBuilder};

/// Each section is 90 m long. Main Street has 10, and the other two streets have 5 each.
pub fn create_town() -> ExtractBuilder {
    create_side_streets().street("Main Street", &[(0, 0), (450, 0), (900, 0)])
}

pub fn create_side_streets() -> ExtractBuilder {
    ExtractBuilder::new()
        .street("Chapel Lane", &[(450, 0), (450, 450)])
        .street("Mill Road", &[(0, 0), (0, -450)])
}

/// Returns the rectangle between two corners.
pub fn create_boundary((west, south): (i32, i32), (east, north): (i32, i32)) -> String {
    let corners = [(west, south), (east, south), (east, north), (west, north)];
    encode_polyline(create_line(&corners)).unwrap()
}

/// Returns a group for the whole town and the month of `START_TIME`, except for `overrides`.
pub fn create_group_body(overrides: Value) -> Value {
    let mut body = json!({
        "name": "June in Kilbride",
        "boundary_polyline": create_boundary((-100, -500), (1_000, 500)),
        "starts_on": "2026-06-01",
        "ends_on": "2026-06-30",
    });
    for (field, value) in overrides.as_object().unwrap() {
        body[field] = value.clone();
    }
    body
}

/// Starts and ends 400 m beyond the street, so that trimming hides none of it.
pub fn create_main_street_walk() -> WalkBuilder {
    create_walk_along(&[(-400, 4), (1_300, 4)])
}

/// A group in the town, with an organiser and one other member.
pub struct TestGroup {
    pub group: Group,
    pub organiser: TestUser,
    pub member: TestUser,
    pub app: TestApp,
}

impl TestGroup {
    pub async fn new() -> Self {
        let app = TestApp::with_town().await;
        let (organiser, member) = (app.register_user().await, app.register_user().await);
        let group = organiser.create_group(json!({})).await;
        member.join_group(&group).await;
        Self {
            group,
            organiser,
            member,
            app,
        }
    }

    pub fn format_path(&self, suffix: &str) -> String {
        format!("/groups/{}{suffix}", self.group.id)
    }

    pub async fn format_street_path(&self, name: &str, suffix: &str) -> String {
        let street_id = self.get_street(name).await.street_id;
        self.format_path(&format!("/streets/{street_id}/{suffix}"))
    }

    pub async fn add_member(&self) -> TestUser {
        let user = self.app.register_user().await;
        user.join_group(&self.group).await;
        user
    }

    /// Returns the path of the first member who is not the organiser.
    pub async fn format_member_path(&self) -> String {
        let members = self.organiser.list_members(&self.group).await;
        let member = members.iter().find(|member| !member.is_current_user);
        self.format_path(&format!("/members/{}", member.unwrap().member_id))
    }

    pub async fn remove_member(&self) {
        let path = self.format_member_path().await;
        self.organiser.delete(&path).expect_success().await;
    }

    pub async fn patch_group(&self, update: Value) -> TestResponse {
        self.organiser
            .patch(&self.format_path(""))
            .json(&update)
            .await
    }

    /// Returns a walk along Main Street that counts for the group.
    pub fn create_walk(&self) -> WalkBuilder {
        create_main_street_walk().group_ids(&[self.group.id])
    }

    /// Returns the path of the manual completion.
    pub async fn mark_street(&self, user: &TestUser, name: &str) -> String {
        let path = self.format_street_path(name, "manual-completion").await;
        user.put(&path).await.assert_status(StatusCode::NO_CONTENT);
        path
    }

    /// Returns the path of the claim.
    pub async fn claim_street(&self, user: &TestUser, name: &str) -> String {
        let path = self.format_street_path(name, "claim").await;
        user.put(&path).expect_success().await;
        path
    }

    /// Returns the path of the exclusion.
    pub async fn exclude_street(&self, name: &str) -> String {
        let path = self.format_street_path(name, "exclusion").await;
        self.organiser.put(&path).expect_success().await;
        path
    }

    /// Returns the path of the page.
    pub async fn enable_public_page(&self, show_join_code: bool) -> String {
        let request = self.organiser.put(&self.format_path("/public-page"));
        let page: PublicPage = request
            .json(&json!({ "show_join_code": show_join_code }))
            .await
            .json();
        Url::parse(&page.url).unwrap().path().to_owned()
    }

    pub async fn get_street(&self, name: &str) -> GroupStreet {
        let streets = self.organiser.list_group_streets(&self.group).await;
        streets
            .into_iter()
            .find(|street| street.name == name)
            .expect(name)
    }

    pub async fn get_completed_length_m(&self) -> i32 {
        self.organiser
            .get_group(&self.group)
            .await
            .completed_length_m
    }
}

impl TestApp {
    pub async fn with_town() -> Self {
        let app = Self::new().await;
        app.import_streets(create_town()).await;
        app
    }
}

impl TestUser {
    pub async fn post_group(&self, overrides: Value) -> TestResponse {
        self.post("/groups")
            .json(&create_group_body(overrides))
            .await
    }

    pub async fn create_group(&self, overrides: Value) -> Group {
        let response = self.post_group(overrides).await;
        response.assert_status(StatusCode::CREATED);
        response.json()
    }

    pub async fn post_join_code(&self, join_code: &str) -> TestResponse {
        self.post("/groups/join")
            .json(&json!({ "join_code": join_code }))
            .await
    }

    pub async fn join_group(&self, group: &Group) {
        self.post_join_code(&group.join_code)
            .await
            .assert_status_ok();
    }

    pub async fn join_with_past_walks(&self, group: &Group) -> Group {
        let body = json!({ "join_code": group.join_code, "include_past_walks": true });
        self.post("/groups/join")
            .json(&body)
            .expect_success()
            .await
            .json()
    }

    pub async fn leave_group(&self, group: &Group, withdraw_streets: bool) {
        let path = format!(
            "/groups/{}/membership?withdraw_streets={withdraw_streets}",
            group.id
        );
        self.delete(&path)
            .await
            .assert_status(StatusCode::NO_CONTENT);
    }

    pub async fn get_group(&self, group: &Group) -> Group {
        self.get(&format!("/groups/{}", group.id))
            .expect_success()
            .await
            .json()
    }

    pub async fn get_progress(&self, group: &Group) -> GroupProgress {
        self.get(&format!("/groups/{}/progress", group.id))
            .expect_success()
            .await
            .json()
    }

    pub async fn list_group_streets(&self, group: &Group) -> Vec<GroupStreet> {
        let response = self
            .get(&format!("/groups/{}/streets", group.id))
            .expect_success()
            .await;
        response.json::<GroupStreets>().streets
    }

    pub async fn list_members(&self, group: &Group) -> Vec<GroupMember> {
        let response = self
            .get(&format!("/groups/{}/members", group.id))
            .expect_success()
            .await;
        response.json::<GroupMembers>().members
    }
}
