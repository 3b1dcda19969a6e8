//! A view of the users who are Public with name.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "named_walkers")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub walker_handle: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
