//! The walkers who share one score in one period.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "score_counts")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub period: super::leaderboard_row::LeaderboardPeriod,
    #[sea_orm(primary_key, auto_increment = false)]
    pub period_start: Date,
    #[sea_orm(primary_key, auto_increment = false)]
    pub points: i32,
    pub walker_count: i32,
    pub distance_km: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
