//! Walkers who pray the streets of one area between two dates.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "groups")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub name: String,
    pub boundary_polyline: String,
    pub starts_on: Date,
    pub ends_on: Option<Date>,
    pub time_zone: String,
    /// False once a second member has joined.
    pub can_narrow_dates: bool,
    pub join_code: String,
    /// Set while the public page is on.
    pub public_page_token: Option<Uuid>,
    pub show_join_code: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
