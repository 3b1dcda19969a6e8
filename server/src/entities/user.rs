//! An account and its profile.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RouteVisibility {
    PublicNamed,
    PublicAnonymous,
    Private,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum EmailStatus {
    /// No confirmation code has been requested.
    Unchecked,
    /// A confirmation code was requested and not entered, so a stranger may have received it.
    Unconfirmed,
    Confirmed,
}

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "users")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    #[sea_orm(unique)]
    pub email: String,
    pub email_status: EmailStatus,
    /// Replaces `email` when it is confirmed.
    pub pending_email: Option<String>,
    pub password_hash: String,
    pub display_name: String,
    pub route_visibility: RouteVisibility,
    pub trim_ends: bool,
    pub privacy_version: i32,
    /// Replaced after each restore from a backup.
    pub sync_generation: Option<Uuid>,
    /// True from a restore until a phone has sent the changes that the backup lacks.
    pub awaiting_resync: bool,
    pub created_at: DateTimeUtc,
}

impl Model {
    /// Returns the address that a confirmation code is sent to, if any needs one.
    pub fn email_to_confirm(&self) -> Option<&str> {
        let is_confirmed = self.email_status == EmailStatus::Confirmed;
        self.pending_email
            .as_deref()
            .or((!is_confirmed).then_some(&self.email))
    }

    /// Returns whether other users may see this user's shared routes.
    pub fn is_public(&self) -> bool {
        self.route_visibility != RouteVisibility::Private && !self.awaiting_resync
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
