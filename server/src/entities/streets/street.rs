//! The sections that share a name and lie together. Its id survives later imports.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "streets")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: i32,
    pub created_by_import_id: i32,
    /// The street that this one was split from when it was created.
    pub predecessor_id: Option<i32>,
    pub name: String,
    /// For a list in which `name` occurs twice.
    pub unique_name: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
