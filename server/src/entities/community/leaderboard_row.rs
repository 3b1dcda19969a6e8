//! A view of each walker's stored totals and rank in each period.

use sea_orm::entity::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Deserialize, ToSchema)]
#[sea_orm(
    rs_type = "String",
    db_type = "Enum",
    enum_name = "leaderboard_period",
    rename_all = "snake_case"
)]
#[serde(rename_all = "snake_case")]
pub enum LeaderboardPeriod {
    Week,
    Month,
    All,
}

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "leaderboard_rows")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub user_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub period: LeaderboardPeriod,
    #[sea_orm(primary_key, auto_increment = false)]
    pub period_start: Date,
    pub display_name: Option<String>,
    pub walker_handle: Option<Uuid>,
    pub points: i32,
    pub distance_m: i64,
    pub walks: i32,
    pub tiebreaker: f64,
    pub rank: i32,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
