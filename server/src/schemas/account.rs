//! Types that hold a password, code or token do not implement `Debug`, so they cannot be logged.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::user::RouteVisibility;

#[derive(Deserialize, ToSchema)]
pub struct RegisterRequest {
    pub email: String,
    /// 8 to 128 code points.
    pub password: String,
    /// 2 to 30 code points.
    pub display_name: String,
    /// Must be true.
    pub accepted_terms: bool,
    /// Does what `POST /me/email-code` does.
    #[serde(default)]
    pub send_email_code: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct LoginRequest {
    pub email: String,
    pub password: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct AuthResponse {
    pub token: String,
    pub profile: Profile,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Profile {
    pub id: Uuid,
    pub email: String,
    pub email_confirmed: bool,
    /// Replaces `email` when its code is entered.
    #[schema(required)]
    pub pending_email: Option<String>,
    pub display_name: String,
    pub route_visibility: RouteVisibility,
    pub trim_ends: bool,
    /// Incremented whenever `route_visibility` or `trim_ends` changes.
    pub privacy_version: i32,
    /// Changes when the database is restored from a backup. Phones then send their data again.
    #[schema(required)]
    pub sync_generation: Option<Uuid>,
    /// True while the user's routes and name are hidden after a restore.
    pub awaiting_resync: bool,
    pub total_points: i32,
    pub created_at: DateTime<Utc>,
}

/// Absent fields are unchanged.
#[derive(Deserialize, ToSchema)]
pub struct ProfileUpdate {
    #[schema(nullable = false)]
    pub display_name: Option<String>,
    #[schema(nullable = false)]
    pub route_visibility: Option<RouteVisibility>,
    #[schema(nullable = false)]
    pub trim_ends: Option<bool>,
    /// The `privacy_version` that the user saw. If the stored one differs, values that would
    /// reveal more are ignored.
    #[schema(nullable = false)]
    pub base_privacy_version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct EmailChange {
    /// The new address.
    pub email: String,
    pub current_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct EmailConfirmation {
    /// The 6 digits from the mail. Spaces are ignored.
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordChange {
    pub current_password: String,
    pub new_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetConfirmation {
    pub email: String,
    /// The 6 digits from the mail. Spaces are ignored.
    pub code: String,
    pub new_password: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DataExportStatus {
    None,
    Pending,
    Ready,
    Failed,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct DataExport {
    pub status: DataExportStatus,
    /// Set while `status` is ready. It needs no token, and works until `expires_at`.
    #[schema(required)]
    pub download_url: Option<String>,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
}

impl DataExport {
    pub fn without_download_url(status: DataExportStatus) -> Self {
        Self {
            status,
            download_url: None,
            expires_at: None,
        }
    }
}
