//! A prayer marker on a walk. Only its owner ever receives it.

use sea_orm::entity::prelude::*;

use super::prayer_answer::PrayerAnswer;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "markers")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub walk_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub index: i32,
    pub id: Uuid,
    pub lat: f64,
    pub lng: f64,
    pub created_at: DateTimeUtc,
    pub text: Option<String>,
    pub answered: bool,
    #[sea_orm(column_type = "JsonBinary")]
    pub answer: Option<PrayerAnswer>,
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
