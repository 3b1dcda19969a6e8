//! An entry of a user's private prayer list, or its tombstone.

use sea_orm::entity::prelude::*;

use super::field_times::FieldTimes;
use super::prayer_answer::PrayerAnswer;

#[derive(Clone, Debug, Default, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "prayers")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub user_id: Uuid,
    /// The identifier that the phone generated.
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// `None` in a tombstone.
    pub text: Option<String>,
    pub sort_key: f64,
    #[sea_orm(column_type = "JsonBinary")]
    pub answer: Option<PrayerAnswer>,
    pub created_at: DateTimeUtc,
    #[sea_orm(column_type = "JsonBinary")]
    pub field_updated_at: FieldTimes,
    /// The position in the change feed. A trigger advances it on every update.
    pub change_sequence: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
