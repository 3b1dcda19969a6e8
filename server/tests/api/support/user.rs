use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse, TestServer};
use chrono::{DateTime, TimeDelta};
use serde_json::{Value, json};
use turas_server::schemas::account::{AuthResponse, DataExport, Profile};
use turas_server::schemas::walk::{Walk, WalkChanges};
use uuid::Uuid;

use super::{START_TIME, TestApp, WalkBuilder};

pub const PASSWORD: &str = "original password";
pub const NEW_PASSWORD: &str = "replacement password";

/// One session of a user.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    server: Arc<TestServer>,
}

impl TestUser {
    pub fn new(app: &TestApp, auth_response: &TestResponse) -> Self {
        let AuthResponse { token, profile } = auth_response.json();
        Self {
            id: profile.id,
            email: profile.email,
            token,
            server: app.server.clone(),
        }
    }

    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    pub async fn get_profile(&self) -> Profile {
        self.get("/me").expect_success().await.json()
    }

    pub async fn update_profile(&self, update: Value) -> Profile {
        self.patch("/me")
            .json(&update)
            .expect_success()
            .await
            .json()
    }

    pub async fn change_password(
        &self,
        current_password: &str,
        new_password: &str,
    ) -> TestResponse {
        let body = json!({ "current_password": current_password, "new_password": new_password });
        self.post("/me/password").json(&body).await
    }

    pub async fn get_data_export(&self) -> DataExport {
        self.get("/me/export").expect_success().await.json()
    }

    pub async fn put_walk(&self, walk: WalkBuilder) -> TestResponse {
        self.put(&format!("/walks/{}", walk.local_id))
            .json(&walk.build())
            .await
    }

    /// Like `put_walk`, but requires success.
    pub async fn upload_walk(&self, walk: WalkBuilder) -> Walk {
        let response = self.put_walk(walk).await;
        response.assert_status_ok();
        response.json()
    }

    /// Sends `edit` without a track. `updated_at` defaults to the Unix epoch.
    pub async fn put_edit(&self, local_id: Uuid, mut edit: Value) -> TestResponse {
        if edit["updated_at"].is_null() {
            edit["updated_at"] = json!(DateTime::UNIX_EPOCH);
        }
        self.put(&format!("/walks/{local_id}?include_track=false"))
            .json(&edit)
            .await
    }

    /// Like `put_edit`, but requires success.
    pub async fn edit_walk(&self, local_id: Uuid, edit: Value) -> Walk {
        let response = self.put_edit(local_id, edit).await;
        response.assert_status_ok();
        response.json()
    }

    /// Selects the range between two offsets from the start of the unadjusted `walk`.
    pub async fn adjust_walk(&self, walk: &Walk, start_s: Option<i64>, end_s: Option<i64>) -> Walk {
        let response = self.put_adjustment(walk, start_s, end_s).await;
        response.assert_status_ok();
        response.json()
    }

    pub async fn put_adjustment(
        &self,
        walk: &Walk,
        start_s: Option<i64>,
        end_s: Option<i64>,
    ) -> TestResponse {
        let get_time = |offset_s| walk.started_at + TimeDelta::seconds(offset_s);
        let edit = json!({
            "adjusted_started_at": start_s.map(get_time),
            "adjusted_ended_at": end_s.map(get_time),
            "field_updated_at": { "adjustment": START_TIME },
        });
        self.put_edit(walk.local_id, edit).await
    }

    pub async fn get_walk(&self, local_id: Uuid) -> Walk {
        self.get(&format!("/walks/{local_id}"))
            .expect_success()
            .await
            .json()
    }

    pub async fn delete_walk(&self, id: Uuid) -> TestResponse {
        self.delete(&format!("/walks/{id}")).await
    }

    pub async fn list_walk_changes(&self, cursor: &str) -> WalkChanges {
        self.get(&format!("/walks?cursor={cursor}"))
            .expect_success()
            .await
            .json()
    }
}
