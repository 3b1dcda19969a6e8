//! The sections that a walk's trimmed route gives to one of its groups.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "group_walks")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub walk_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub group_id: Uuid,
    pub walked_on: Date,
    /// The import against which the walk was matched.
    pub import_id: i32,
    /// True from a restore until the owner's phone has synced.
    pub is_hidden: bool,
    pub section_ids: Vec<i32>,
    /// Those of `section_ids` that were pending when the group received them.
    pub added_section_ids: Vec<i32>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
