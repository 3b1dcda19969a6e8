//! The requests that need no token.

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{PASSWORD, TestApp, TestUser};

impl TestApp {
    /// Registers a user named "Lagan Pilgrim" with a unique email.
    pub async fn register_user(&self) -> TestUser {
        let response = self
            .post_registration(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        response.assert_status(StatusCode::CREATED);
        TestUser::new(self, &response)
    }

    pub fn create_registration_body(email: &str) -> Value {
        json!({
            "email": email,
            "password": PASSWORD,
            "display_name": "Lagan Pilgrim",
            "accepted_terms": true,
        })
    }

    pub async fn post_registration(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/register")
            .json(&Self::create_registration_body(email))
            .await
    }

    pub async fn request_password_reset(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/password-reset")
            .json(&json!({ "email": email }))
            .await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password });
        self.server.post("/auth/login").json(&body).await
    }

    /// Signs `user` in again, as a second phone would.
    pub async fn create_session(&self, user: &TestUser) -> TestUser {
        TestUser::new(self, &self.log_in(&user.email, PASSWORD).await)
    }
}
