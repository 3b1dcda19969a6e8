//! The trimmed geometry of a public route. Triggers count its cells towards the covered area.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "route_shapes")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub route_id: Uuid,
    pub user_id: Uuid,
    pub walked_on: Date,
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
    pub overview_polylines: Vec<String>,
    pub polylines: Vec<String>,
    pub cells: Vec<i64>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
