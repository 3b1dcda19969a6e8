//! A finished walk with its derived statistics and score.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::field_times::FieldTimes;

/// Only a recorded walk qualifies, or counts on the leaderboard.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum WalkSource {
    #[default]
    Recorded,
    Imported,
    Manual,
}

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "walks")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub user_id: Uuid,
    /// The identifier that the phone generated.
    pub local_id: Uuid,
    pub source: WalkSource,
    pub time_zone: String,
    /// The date of the recording's start in `time_zone`.
    pub local_date: Date,
    /// With `adjusted_ended_at`, selects the part of the recording that the statistics describe.
    pub adjusted_started_at: Option<DateTimeUtc>,
    pub adjusted_ended_at: Option<DateTimeUtc>,
    pub started_at: DateTimeUtc,
    pub ended_at: DateTimeUtc,
    pub moving_seconds: i32,
    pub distance_m: i32,
    pub coordinate_count: i32,
    pub focus: Option<String>,
    pub note: Option<String>,
    pub shared: bool,
    /// The unclamped `updated_at` of each upload that shared the walk, newest first.
    pub share_request_times: Vec<DateTimeUtc>,
    /// Identifies the latest request to stop sharing the walk.
    pub withdrawal_id: Option<Uuid>,
    /// Can name a group that the user has left, or that was deleted.
    pub group_ids: Vec<Uuid>,
    /// Like `share_request_times`, for `group_ids`.
    pub group_request_times: Vec<DateTimeUtc>,
    /// Identifies the latest request to stop counting the walk for a group.
    pub group_withdrawal_id: Option<Uuid>,
    pub points: i32,
    pub qualifying: bool,
    pub has_daily_bonus: bool,
    pub newly_covered_towns: Vec<String>,
    pub street_names: Vec<String>,
    pub updated_at: DateTimeUtc,
    #[sea_orm(column_type = "JsonBinary")]
    pub field_updated_at: FieldTimes,
    /// The position in the change feed. A trigger advances it on every update.
    pub change_sequence: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(has_many = "super::segment::Entity")]
    Segments,
    #[sea_orm(has_many = "super::marker::Entity")]
    Markers,
}

impl Related<super::segment::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Segments.def()
    }
}

impl Related<super::marker::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Markers.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
