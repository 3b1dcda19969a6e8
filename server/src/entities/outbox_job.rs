//! A background job that has not succeeded yet.

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumDiscriminants, VariantArray};

#[derive(
    Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, EnumDiscriminants,
)]
#[serde(tag = "kind", rename_all = "snake_case")]
#[strum_discriminants(
    name(JobKind),
    derive(Display, VariantArray),
    strum(serialize_all = "snake_case")
)]
pub enum Job {
    /// `user_id` is `None` when no account has the requested email.
    SendPasswordResetCode {
        user_id: Option<Uuid>,
    },
    SendEmailConfirmationCode {
        user_id: Uuid,
    },
    SendEmailChangeNotice {
        previous_email: String,
    },
    SendReportReminder,
    SendDeletionConfirmation {
        email: String,
    },
    BuildExport {
        user_id: Uuid,
        export_id: Uuid,
    },
    /// Enqueued by a trigger on `data_exports`.
    DeleteExport {
        export_id: Uuid,
    },
    ExpireArchives,
    /// Enqueued by a migration that withdrew the user's routes.
    RepublishRoutes {
        user_id: Uuid,
    },
    /// Enqueued by a trigger on `towns`.
    ReassignTowns,
    /// Enqueued by an import of streets, and by each batch for the next.
    MatchWalks {
        import_id: i32,
        after_walk_id: Uuid,
    },
    RunMaintenance,
}

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "outbox_jobs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// Set when the job must be deleted together with this user.
    pub user_id: Option<Uuid>,
    #[sea_orm(column_type = "JsonBinary")]
    pub payload: Job,
    pub attempt_count: i32,
    pub run_at: DateTimeUtc,
    /// Set while the job waits in the apalis queue.
    pub dispatched_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
