//! Registration, sign-in and mailed codes.

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{NEW_PASSWORD, PASSWORD, TestApp, TestUser};

impl TestApp {
    /// Registers a user named "Lagan Pilgrim" with a unique email.
    pub async fn register_user(&self) -> TestUser {
        let response = self
            .post_registration(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        response.assert_status(StatusCode::CREATED);
        TestUser::new(self, &response)
    }

    /// Registers as the app does, and returns the mailed confirmation code.
    pub async fn register_with_code(&self, email: &str) -> (TestUser, String) {
        let mut body = Self::create_registration_body(email);
        body["send_email_code"] = json!(true);
        let response = self.server.post("/auth/register").json(&body).await;
        (
            TestUser::new(self, &response),
            self.receive_code(email).await.unwrap(),
        )
    }

    /// Sends the queued mail, and returns the code in the latest one to `recipient`.
    pub async fn receive_code(&self, recipient: &str) -> Option<String> {
        self.receive_mails(recipient)
            .await
            .pop()?
            .lines()
            .find(|line| line.len() == 6 && line.parse::<u32>().is_ok())
            .map(str::to_owned)
    }

    /// Sends the queued mail, and returns the text of every one to `recipient`.
    pub async fn receive_mails(&self, recipient: &str) -> Vec<String> {
        self.run_due_jobs().await;
        self.mail_server
            .mails()
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .map(|mail| mail.lines.join("\n"))
            .collect()
    }

    pub async fn request_reset_code(&self, email: &str) -> Option<String> {
        self.request_password_reset(email)
            .await
            .assert_status(StatusCode::NO_CONTENT);
        self.receive_code(email).await
    }

    pub async fn confirm_reset(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "new_password": NEW_PASSWORD });
        self.server
            .post("/auth/password-reset/confirm")
            .json(&body)
            .await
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

impl TestUser {
    pub async fn confirm_email(&self, code: &str) -> TestResponse {
        self.post("/me/email-confirmation")
            .json(&json!({ "code": code }))
            .await
    }

    pub async fn request_email_change(&self, email: &str) -> TestResponse {
        let body = json!({ "email": email, "current_password": PASSWORD });
        self.post("/me/email-change").json(&body).await
    }
}
