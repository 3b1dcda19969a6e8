//! The part of a walk between two pauses.

use sea_orm::entity::prelude::*;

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
