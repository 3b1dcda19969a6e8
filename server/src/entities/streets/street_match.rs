//! The sections that a walk's untrimmed route completed.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "street_matches")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub walk_id: Uuid,
    /// The latest import when the walk was matched.
    pub import_id: i32,
    /// In the order walked.
    pub section_ids: Vec<i32>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "crate::entities::walk::Entity",
        from = "Column::WalkId",
        to = "crate::entities::walk::Column::Id"
    )]
    Walk,
}

impl ActiveModelBehavior for ActiveModel {}
