//! The part of a walk between two pauses.

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};

/// For each polyline, each point's whole seconds since the segment's start.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct TimeOffsets(pub Vec<Vec<i32>>);

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "segments")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub walk_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub index: i32,
    pub started_at: DateTimeUtc,
    pub ended_at: DateTimeUtc,
    pub polylines: Vec<String>,
    pub time_offsets_s: Option<TimeOffsets>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::walk::Entity",
        from = "Column::WalkId",
        to = "super::walk::Column::Id"
    )]
    Walk,
}

impl Related<super::walk::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Walk.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
