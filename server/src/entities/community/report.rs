//! A complaint about a route or a name, for the operator to review.

use sea_orm::entity::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Deserialize, ToSchema)]
#[sea_orm(
    rs_type = "String",
    db_type = "Enum",
    enum_name = "report_reason",
    rename_all = "snake_case"
)]
#[serde(rename_all = "snake_case")]
pub enum ReportReason {
    OffensiveName,
    RevealsHome,
    NotAWalk,
    Other,
}

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "reports")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub reporter_id: Uuid,
    pub route_id: Option<Uuid>,
    pub reported_user_id: Option<Uuid>,
    pub group_id: Option<Uuid>,
    /// The name of the reported user or group at the time of the report.
    pub reported_name: Option<String>,
    pub reason: ReportReason,
    /// When the operator was last mailed about this report.
    pub notified_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
